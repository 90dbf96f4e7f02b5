import type { Artwork, Picture as ServedPicture } from '@parish/contract';
import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useIsOffline } from '../data/connection';
import { useServices } from '../data/use-services';
import { Text } from './text';
import { space, useTheme } from './theme';

/** The narrowest aspect ratio to which an edge-to-edge picture is cropped. */
export const coverShape = 9 / 8;

interface Size {
  /** In points. Without it, the picture is as wide as the page. */
  width?: number;
  /** Runs across the page's margins. */
  edgeToEdge?: boolean;
  /** Crops toward the focal point. Without it, the whole picture shows. */
  aspectRatio?: number;
  /** Loads the file that zooming needs, so that a picture once seen also zooms without a signal. */
  fullSize?: boolean;
}

interface Props extends Size {
  picture: ServedPicture;
  /** What a screen reader says. It passes over a picture that has none. */
  description?: string;
  /** False keeps every pixel in memory, for a picture that is being zoomed. */
  allowDownscaling?: boolean;
  /** In points. Draws it narrower and centred, from the same file. */
  shrunkTo?: number;
  /** A smaller file that the phone already has, which shows until this one arrives. */
  placeholderUrl?: string;
  onError?: () => void;
}

export function Picture({
  picture,
  description,
  allowDownscaling = true,
  shrunkTo,
  placeholderUrl,
  onError,
  ...size
}: Props) {
  const theme = useTheme();
  const urlOf = usePictureUrl(size);
  const isOffline = useIsOffline();
  const [hasFailed, setHasFailed] = useState(false);

  return (
    <View style={[{ width: size.width }, size.edgeToEdge && styles.edgeToEdge]}>
      <Image
        // A new key makes a picture that failed try again when the signal returns.
        key={hasFailed && !isOffline ? 'retry' : 'first'}
        onError={() => {
          setHasFailed(true);
          onError?.();
        }}
        source={{ uri: urlOf(picture) }}
        recyclingKey={picture.id}
        placeholder={placeholderUrl ? { uri: placeholderUrl } : { thumbhash: picture.thumbhash }}
        placeholderContentFit="cover"
        contentPosition={{ left: `${picture.focalX * 100}%`, top: `${picture.focalY * 100}%` }}
        allowDownscaling={allowDownscaling}
        transition={150}
        accessible={Boolean(description)}
        accessibilityRole="image"
        accessibilityLabel={description}
        style={{
          width: shrunkTo ?? '100%',
          alignSelf: 'center',
          aspectRatio: size.aspectRatio ?? picture.width / picture.height,
          backgroundColor: theme.hairline,
        }}
      />
    </View>
  );
}

/** Gives the address from which a `Picture` of this size loads. */
export function usePictureUrl({ width, edgeToEdge, aspectRatio, fullSize }: Size) {
  const { api } = useServices();
  const screen = useWindowDimensions();

  // Always the portrait width, so that rotating the phone reuses the saved file.
  const screenWidth = Math.min(screen.width, screen.height);
  const pageWidth = edgeToEdge ? screenWidth : screenWidth - 2 * space.l;

  // Likewise, one saved file serves all the crops that run edge to edge.
  const crop = edgeToEdge && aspectRatio ? coverShape : aspectRatio;

  return (picture: ServedPicture) => {
    if (fullSize) return api.pictureUrl(picture, picture.width);

    // A wide picture overflows the sides of a taller frame, so it needs more pixels.
    const zoom = crop ? Math.max(picture.width / picture.height / crop, 1) : 1;

    return api.pictureUrl(picture, (width ?? pageWidth) * zoom * screen.scale);
  };
}

// At twice its size, a credit would push the title off a small screen.
const mostCreditGrowth = 1.4;

export function ArtCredit({ artwork }: { artwork: Pick<Artwork, 'credit'> }) {
  const { t } = useTranslation();

  // The work's title and its maker stay as the publisher catalogued them.
  const credit = artwork.credit
    .replace(/Public domain( by age)?/, t('common.publicDomain'))
    .replace('via Wikimedia Commons', t('common.viaCommons'));

  return (
    <Text variant="credit" tone="faded" maxFontSizeMultiplier={mostCreditGrowth}>
      {credit}
    </Text>
  );
}

const styles = StyleSheet.create({
  edgeToEdge: { marginHorizontal: -space.l },
});
