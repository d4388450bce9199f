import type { Property } from '@genba/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Label, ProgressBar } from '@/components/base';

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
      <View style={styles.counts}>
        <Label variant="detail">{`${units} · `}</Label>
        <Label variant="detail">{`${t('properties.occupiedCount', { total: occupiedCount })} · `}</Label>
        <Label variant="detail" color={vacantCount > 0 ? 'warning' : undefined}>
          {t('properties.vacantCount', { total: vacantCount })}
        </Label>
      </View>
    </>
  );
}

const styles = StyleSheet.create({ counts: { flexDirection: 'row', flexWrap: 'wrap' } });
