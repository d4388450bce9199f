import type { HistoryEntry } from '@genba/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Timeline } from '@/components/history/Timeline';
import { useFormats } from '@/hooks/formats';

/** Where the names of a field's values are, for the fields that hold a choice. */
const valueNames: Record<string, string> = {
  status: 'terms.repairStatus',
  category: 'terms.category',
  urgency: 'terms.urgency',
};

export function RepairTimeline({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const format = useFormats();
  function describeEdit({ field, from, to }: HistoryEntry['edits'][number]): string {
    const shown = (value: string | null): string => {
      if (value === null) return t('common.none');
      if (field === 'visitDate') return format.day(value);
      return field in valueNames
        ? t(`${valueNames[field]}.${value}`, { defaultValue: value })
        : value;
    };
    return `${t(`repairs.fields.${field}`, { defaultValue: field })}: ${shown(from)} → ${shown(to)}`;
  }
  return <Timeline resource="repairs" id={id} describeEdit={describeEdit} />;
}
