import type { Repair } from '@genba/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, CheckRow, IconButton, Label, Sheet } from '@/components/base';
import { useLanguage } from '@/hooks/formats';
import { useAppNavigation } from '@/hooks/navigation';

/** Mounted anew each time, so that a tick holds for one PDF only. */
function WorkRequestSheet({ repair, onClose }: { repair: Repair; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const [navigation, language] = [useAppNavigation(), useLanguage()];
  const [accessNotes, setAccessNotes] = useState(false);
  const [phone, setPhone] = useState(false);
  function open(): void {
    onClose();
    navigation.navigate('Document', {
      path: `/repairs/${repair.id}/pdf?language=${language}&accessNotes=${accessNotes}&phone=${phone}`,
      title: `${t('repairs.workRequest')} #${repair.number}`,
    });
  }
  return (
    <Sheet title={t('repairs.workRequest')} onClose={onClose}>
      <Label variant="detail">{t('repairs.workRequestHint')}</Label>
      <CheckRow
        label={t('repairs.withAccessNotes')}
        checked={accessNotes}
        onChange={setAccessNotes}
      />
      {repair.reporterPhone !== null && (
        <CheckRow label={t('repairs.withPhone')} checked={phone} onChange={setPhone} />
      )}
      <Button icon="document-text" label={t('repairs.makePdf')} onPress={open} />
    </Sheet>
  );
}

export function WorkRequestButton({ repair }: { repair: Repair }): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="document-text-outline"
        label={t('repairs.workRequest')}
        onPress={() => setOpen(true)}
      />
      {open && <WorkRequestSheet repair={repair} onClose={() => setOpen(false)} />}
    </>
  );
}
