import type { Property } from '@genba/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Label, ProgressBar } from '@/components/base';
import { dotted } from '@/utils/formats';

/** The bar, and the counts that it stands for. */
export function Occupancy({ property }: { property: Property }): ReactNode {
  const { t } = useTranslation();
  const { unitCount, occupiedCount, vacantCount } = property;
  const units = t(unitCount === 1 ? 'properties.oneUnit' : 'properties.unitCount', {
    total: unitCount,
  });
  return (
    <>
      <ProgressBar label={t('properties.occupancy')} fraction={occupiedCount / unitCount} />
      <Label variant="detail">
        {dotted(units, t('properties.occupiedCount', { total: occupiedCount }))}
        {' · '}
        <Label variant="detail" color={vacantCount > 0 ? 'warning' : undefined}>
          {t('properties.vacantCount', { total: vacantCount })}
        </Label>
      </Label>
    </>
  );
}
