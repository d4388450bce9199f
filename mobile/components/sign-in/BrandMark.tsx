import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import mark from '@/assets/splash.png';
import { Column, Label, Row } from '@/components/base';
import { radius, space, themedStyles, usePalette } from '@/theme';

/** The app's icon, name and purpose. */
export function BrandMark(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row gap="lg" style={styles.brand}>
      <View aria-hidden style={styles.tile}>
        <Image source={mark} alt="" tintColor={usePalette().onTone} style={styles.mark} />
      </View>
      <Column grow gap="xs">
        <Label variant="figure">Genba</Label>
        <Label variant="detail">{t('signIn.tagline')}</Label>
      </Column>
    </Row>
  );
}

const useStyles = themedStyles((palette) => ({
  brand: { padding: space.sm },
  tile: { borderRadius: radius.lg, backgroundColor: palette.primary },
  mark: { width: 64, height: 64 },
}));
