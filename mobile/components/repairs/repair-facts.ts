import type { Repair, RepairField } from '@genba/contract';
import { useTranslation } from 'react-i18next';
import type { Fact } from '@/components/base';
import { useValueWording } from '@/hooks/repairs/field-wording';

/** Gives the lines of those fields that have a value. */
export function useRepairFacts(repair: Repair): (fields: RepairField[]) => Fact[] {
  const { t } = useTranslation();
  const wordValue = useValueWording();
  return (fields) =>
    fields
      .filter((field) => repair[field] !== null)
      .map((field) => [t(`repairs.fields.${field}`), wordValue(field, repair[field])]);
}
