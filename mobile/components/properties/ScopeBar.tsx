import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip, Label, Row, type EmptyStateProps } from '@/components/base';
import { useFormats } from '@/hooks/formats';
import type { BrowsedProperties, PropertyControls } from '@/hooks/properties/browse';

interface ScopeBarProps extends Pick<PropertyControls, 'change'> {
  total: number | undefined;
  mineOnly: boolean;
}

/** All properties or the user's own, and how many that leaves. */
export function ScopeBar({ total, mineOnly, change }: ScopeBarProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormats();
  return (
    <Row wrap style={styles.bar}>
      <Chip
        label={t('common.all')}
        selected={!mineOnly}
        onPress={() => change({ mineOnly: false })}
      />
      <Chip
        label={t('common.mine')}
        selected={mineOnly}
        onPress={() => change({ mineOnly: true })}
      />
      {total !== undefined && (
        <Label variant="detail" aria-live="polite" style={styles.total}>
          {t('properties.total', { total: format.number(total) })}
        </Label>
      )}
    </Row>
  );
}

export function useEmptyProperties(
  { emptiness }: BrowsedProperties,
  change: PropertyControls['change'],
): EmptyStateProps {
  const { t } = useTranslation();
  if (emptiness === 'none') {
    return { icon: 'business', text: t('properties.none'), hint: t('properties.noneHint') };
  }
  const action = {
    label: t('properties.showAll'),
    onPress: () => change({ typed: '', mineOnly: false }),
  };
  return emptiness === 'noMatches'
    ? { icon: 'search', text: t('common.noMatches'), action }
    : { icon: 'business', text: t('properties.noneAssigned'), action };
}

const styles = StyleSheet.create({ bar: { rowGap: 0 }, total: { marginLeft: 'auto' } });
