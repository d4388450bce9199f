import type { HistoryEntry } from '@genba/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Timeline } from '@/components/history/Timeline';
import { useValueWording } from '@/hooks/repairs/field-wording';

export function RepairTimeline({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const wordValue = useValueWording();
  function describeEdit({ field, from, to }: HistoryEntry['edits'][number]): string {
    const shown = (value: string | null): string =>
      value === null ? t('common.none') : wordValue(field, value);
    return `${t(`repairs.fields.${field}`, { defaultValue: field })}: ${shown(from)} → ${shown(to)}`;
  }
  return <Timeline resource="repairs" id={id} describeEdit={describeEdit} />;
}
