import { markPath, markStroke, type Mark, type PixelSize } from '@genba/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

export interface MarksProps {
  marks: Mark[];
  /** The photo's. */
  size: PixelSize;
  /** Over a tile, which crops the photo and is too small for the usual stroke. */
  cropped?: boolean;
}

/** Lies over a photo that fills the same box. */
export function Marks({ marks, size, cropped }: MarksProps): ReactNode {
  const { t } = useTranslation();
  const { color, width } = markStroke(size);
  const label = t('photos.marks', { total: marks.length });
  return (
    <View role="img" aria-label={label} style={[StyleSheet.absoluteFill, styles.passive]}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${size.width} ${size.height}`}
        preserveAspectRatio={cropped ? 'xMidYMid slice' : 'xMidYMid meet'}
      >
        {marks.map((mark, index) => (
          <Path
            key={index}
            d={markPath(mark, size)}
            fill="none"
            stroke={color}
            strokeWidth={cropped ? width * 2 : width}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ passive: { pointerEvents: 'none' } });
