import { Image, type ImageProps } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/base';
import { useImageUri } from '@/hooks/photos/image-source';
import { radius, themedStyles } from '@/theme';

/** An image that is on the phone already, so it needs no second copy on disk. */
export function LocalImage({ uri, ...image }: { uri: string | undefined } & ImageProps): ReactNode {
  return (
    <Image source={uri} cachePolicy="memory" accessibilityLabel="" draggable={false} {...image} />
  );
}

/** Any photo, by its URL. */
export function Picture({ url, ...image }: { url: string } & ImageProps): ReactNode {
  return <LocalImage uri={useImageUri(url).data} recyclingKey={url} {...image} />;
}

/** Stands where a row's icon would. */
export function RowThumbnail({ url }: { url: string }): ReactNode {
  return (
    <View style={useStyles().thumbnail}>
      {/* Shows until the photo covers it, which without signal may be never. */}
      <Icon name="image-outline" color="textFaint" />
      <Picture url={url} style={StyleSheet.absoluteFill} />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  thumbnail: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    width: 56,
    height: 56,
    borderRadius: radius.sm,
    backgroundColor: palette.well,
  },
}));
