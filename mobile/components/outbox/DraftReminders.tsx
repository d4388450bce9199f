import { sortedBy } from '@genba/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionCard } from '@/components/base';
import { useDrafts } from '@/hooks/forms/drafts';
import { DraftRow } from './DraftRow';
import { NewerFormatNotice } from './NewerFormatNotice';
import { RestoreNotice } from './RestoreNotice';

/** The forms that were left unfinished, latest first. A tap takes one up again. */
export function DraftReminders(): ReactNode {
  const { t } = useTranslation();
  const byName = useDrafts();
  const drafts = Object.values(byName).filter(({ partOf }) => !partOf || !byName[partOf]);
  return (
    <>
      <RestoreNotice />
      <NewerFormatNotice />
      {drafts.length > 0 && (
        <SectionCard title={t('outbox.drafts')}>
          {sortedBy(drafts, (draft) => -Date.parse(draft.savedAt)).map((draft) => (
            <DraftRow key={draft.name} draft={draft} />
          ))}
        </SectionCard>
      )}
    </>
  );
}
