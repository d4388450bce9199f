import { outcomes, readItemField, type HistoryEntry } from '@genba/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Timeline } from '@/components/history/Timeline';
import { useFormats } from '@/hooks/formats';

export function ReportHistory({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const format = useFormats();

  function describeEdit({ field, from, to }: HistoryEntry['edits'][number]): string {
    const change = (name: string, show = (value: string): string => value): string =>
      `${name}: ${[from, to].map((value) => (value ? show(value) : t('common.none'))).join(' → ')}`;
    const item = readItemField(field);
    if (item?.part === 'result') {
      return change(item.title, (value) => {
        const result = outcomes.find((known) => known === value);
        return result ? t(`terms.checkResult.${result}`) : value;
      });
    }
    if (item?.part === 'note') return change(t('reports.noteOn', { title: item.title }));
    if (item) {
      return change(item.title, (ids) => t('reports.photoCount', { total: ids.split(' ').length }));
    }
    if (field === 'date') return change(t('reports.date'), format.day);
    if (field === 'reason') return `${t('reports.reason')}: ${to}`;
    return change(field === 'note' ? t('reports.generalNote') : field);
  }

  return <Timeline resource="reports" id={id} describeEdit={describeEdit} />;
}
