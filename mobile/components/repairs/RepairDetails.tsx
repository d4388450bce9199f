import type { Repair } from '@genba/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Facts, SectionCard, Sheet } from '@/components/base';
import { TextField } from '@/components/form';
import { useFormats } from '@/hooks/formats';
import { useRepairDetailsForm } from '@/hooks/repairs/changes';
import type { Shown } from '@/services/cache/overlay';
import { KindFields, VisitFields } from './RepairFields';

function DetailsSheet({ repair, onClose }: { repair: Repair; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { control, submit, busy, leave } = useRepairDetailsForm(repair, onClose);
  return (
    <Sheet title={t('repairs.editDetails')} onClose={leave}>
      <KindFields control={control} bare />
      <TextField
        control={control}
        bare
        multiline
        name="description"
        label={t('repairs.fields.description')}
      />
      <VisitFields control={control} bare />
      <Button label={t('common.save')} busy={busy} onPress={submit} />
    </Sheet>
  );
}

export function RepairDetails({ repair }: { repair: Shown<'repairs'> }): ReactNode {
  const { t } = useTranslation();
  const format = useFormats();
  const [editing, setEditing] = useState(false);
  const { reporterName, mayEnter, contractor, visitDate } = repair;
  return (
    <SectionCard
      title={t('repairs.details')}
      accessory={
        !repair.delivery && (
          <Button
            variant="plain"
            label={t('repairs.editDetails')}
            onPress={() => setEditing(true)}
          />
        )
      }
    >
      <Facts
        facts={[
          [t('repairs.fields.category'), t(`terms.category.${repair.category}`)],
          [t('repairs.fields.urgency'), t(`terms.urgency.${repair.urgency}`)],
          reporterName !== null && [t('repairs.fields.reporterName'), reporterName],
          mayEnter !== null && [
            t('repairs.fields.mayEnter'),
            t(mayEnter ? 'repairs.entry.allowed' : 'repairs.entry.refused'),
          ],
          contractor !== null && [t('repairs.fields.contractor'), contractor],
          visitDate !== null && [t('repairs.fields.visitDate'), format.day(visitDate)],
          [t('repairs.fields.createdAt'), format.dayAndClock(repair.createdAt)],
          [t('repairs.fields.createdBy'), repair.createdByName ?? t('common.office')],
        ]}
      />
      {editing && <DetailsSheet repair={repair} onClose={() => setEditing(false)} />}
    </SectionCard>
  );
}
