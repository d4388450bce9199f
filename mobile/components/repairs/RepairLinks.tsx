import type { Repair } from '@genba/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionCard } from '@/components/base';
import { ReportRow } from '@/components/reports/ReportRow';
import { useAllRecords, usePagedRecords, useRecord } from '@/hooks/data/records';
import type { Shown } from '@/services/records/changes';
import { RepairRow } from './RepairRow';

const SHOWN_REPAIRS = 5;

/** The report that a repair came from, and those whose problems joined it. */
export function SourceReports({ repair }: { repair: Shown<'repairs'> }): ReactNode {
  const { t } = useTranslation();
  const { id: repairId, propertyId, reportId, delivery } = repair;
  const source = useRecord('reports', reportId ?? undefined).data;
  const joined = useAllRecords('reports', { propertyId, repairId }, !delivery).data ?? [];
  const reports = [...(source ? [source] : []), ...joined.filter(({ id }) => id !== reportId)];
  if (reports.length === 0) return null;
  return (
    <SectionCard title={t('repairs.source')}>
      {reports.map((report) => (
        <ReportRow key={report.id} item={report} />
      ))}
    </SectionCard>
  );
}

export function UnitRepairs({ repair, unitId }: { repair: Repair; unitId: string }): ReactNode {
  const { t } = useTranslation();
  const others =
    usePagedRecords('repairs', { unitId }).data?.filter(({ id }) => id !== repair.id) ?? [];
  if (others.length === 0) return null;
  return (
    <SectionCard title={t('repairs.earlier')}>
      {others.slice(0, SHOWN_REPAIRS).map((other) => (
        <RepairRow key={other.id} item={other} />
      ))}
    </SectionCard>
  );
}
