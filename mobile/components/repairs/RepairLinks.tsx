import type { Repair } from '@genba/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionCard } from '@/components/base';
import { ReportRow } from '@/components/reports/ReportRow';
import { usePagedRecords, useRecord } from '@/hooks/data/records';
import { RepairRow } from './RepairRow';

const SHOWN_REPAIRS = 5;

export function SourceReport({ reportId }: { reportId: string }): ReactNode {
  const { t } = useTranslation();
  const report = useRecord('reports', reportId).data;
  return (
    report && (
      <SectionCard title={t('repairs.source')}>
        <ReportRow item={report} />
      </SectionCard>
    )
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
