import { Image, type ImageProps } from 'expo-image';
import type { ReactNode } from 'react';
import { useImageSource } from '@/hooks/photos/image-source';
import { radius, themedStyles } from '@/theme';

/** Any photo, by its URL. */
export function Picture({ url, ...image }: { url: string } & ImageProps): ReactNode {
  return <Image source={useImageSource(url)} recyclingKey={url} accessibilityLabel="" {...image} />;
}

/** Stands where a row's icon would. */
export function RowThumbnail({ url }: { url: string }): ReactNode {
  return <Picture url={url} style={useStyles().thumbnail} />;
}

const useStyles = themedStyles((palette) => ({
  thumbnail: { width: 56, height: 56, borderRadius: radius.sm, backgroundColor: palette.well },
}));
