import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewProps } from 'react-native';
import { useIsCramped } from '@/hooks/text-scale';
import { CARD_SHADOW, radius, space, themedStyles } from '@/theme';
import { Button, IconButton } from './Button';
import { Label } from './Label';
import { Row } from './Stack';

/** `snug` is for a card that holds one row, which brings its own height. */
export function Card({ snug, style, ...view }: ViewProps & { snug?: boolean }): ReactNode {
  const styles = useStyles();
  return <View {...view} style={[styles.card, snug && styles.snug, style]} />;
}

interface SectionCardProps {
  title: string;
  onViewAll?: () => void;
  /** In place of the "view all" link. */
  accessory?: ReactNode;
  children?: ReactNode;
}

export function SectionCard({
  title,
  onViewAll,
  accessory,
  children,
}: SectionCardProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isCramped = useIsCramped();
  const link = onViewAll && { label: t('common.viewAll'), onPress: onViewAll };
  const viewAll =
    link &&
    (isCramped ? (
      <IconButton icon="arrow-forward" {...link} />
    ) : (
      <Button variant="plain" {...link} />
    ));
  return (
    <Card role="group" aria-label={title}>
      <Row wrap={isCramped && !link} style={styles.heading}>
        <Label role="heading" aria-level={2} variant="strong" style={styles.title}>
          {title}
        </Label>
        {viewAll ?? accessory}
      </Row>
      {children}
    </Card>
  );
}

const useStyles = themedStyles((palette) => ({
  card: {
    gap: space.sm,
    padding: space.lg,
    borderRadius: radius.md,
    backgroundColor: palette.card,
    boxShadow: CARD_SHADOW,
  },
  snug: { paddingVertical: space.sm },
  // A link's touch area reaches into the card's padding instead of pushing the content down.
  heading: { minHeight: 44, rowGap: 0, marginVertical: -space.md + 2 },
  title: { flexGrow: 1, flexShrink: 1, paddingVertical: space.md - 2 },
}));
