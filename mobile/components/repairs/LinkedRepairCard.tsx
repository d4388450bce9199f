import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionCard } from '@/components/base';
import { useRecord } from '@/hooks/data/records';
import { RepairRow } from './RepairRow';

/** The repair that an expense is for. */
export function LinkedRepairCard({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const repair = useRecord('repairs', id).data;
  if (!repair) return null;
  return (
    <SectionCard title={t('repairs.title')}>
      <RepairRow item={repair} />
    </SectionCard>
  );
}
