import type { Property } from '@genba/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Label, ProgressBar, Row } from '@/components/base';

/** The counts, and beside them the bar that they make. */
export function Occupancy({ property }: { property: Property }): ReactNode {
  const { t } = useTranslation();
  const { unitCount, occupiedCount, vacantCount } = property;
  const units = t(unitCount === 1 ? 'properties.oneUnit' : 'properties.unitCount', {
    total: unitCount,
  });
  return (
    <Row wrap style={styles.line}>
      <View style={styles.counts}>
        <Label variant="detail">{`${units} · `}</Label>
        <Label variant="detail">{`${t('properties.occupiedCount', { total: occupiedCount })} · `}</Label>
        <Label variant="detail" color={vacantCount > 0 ? 'warning' : undefined}>
          {t('properties.vacantCount', { total: vacantCount })}
        </Label>
      </View>
      <View style={styles.bar}>
        <ProgressBar label={t('properties.occupancy')} fraction={occupiedCount / unitCount} />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { rowGap: 0 },
  counts: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1 },
  bar: { flexGrow: 1, flexBasis: 24, maxWidth: 88, marginLeft: 'auto' },
});
