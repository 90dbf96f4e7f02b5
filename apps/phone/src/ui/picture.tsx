import type { Artwork, Picture as ServedPicture } from '@parish/contract';
import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useIsOffline } from '../data/connection';
import { useServices } from '../data/use-services';
import { Text } from './text';
import { space, useTheme } from './theme';

interface Size {
  /** In points. Without it, the picture is as wide as the page. */
  width?: number;
  /** Runs across the page's margins. */
  edgeToEdge?: boolean;
}

interface Props extends Size {
  picture: ServedPicture;
  /** Crops toward the focal point. Without it, the whole picture shows. */
  aspectRatio?: number;
  /** What a screen reader says. It passes over a picture that has none. */
  description?: string;
}

export function Picture({ picture, aspectRatio, description, ...size }: Props) {
  const theme = useTheme();
  const urlOf = usePictureUrl(size);
  const isOffline = useIsOffline();
  const [hasFailed, setHasFailed] = useState(false);

  return (
    <View style={[{ width: size.width }, size.edgeToEdge && styles.edgeToEdge]}>
      <Image
        // A new key makes a picture that failed try again when the signal returns.
        key={hasFailed && !isOffline ? 'retry' : 'first'}
        onError={() => setHasFailed(true)}
        source={{ uri: urlOf(picture) }}
        recyclingKey={picture.id}
        placeholder={{ thumbhash: picture.thumbhash }}
        placeholderContentFit="cover"
        contentPosition={{ left: `${picture.focalX * 100}%`, top: `${picture.focalY * 100}%` }}
        transition={150}
        accessible={Boolean(description)}
        accessibilityRole="image"
        accessibilityLabel={description}
        style={{
          width: '100%',
          aspectRatio: aspectRatio ?? picture.width / picture.height,
          backgroundColor: theme.hairline,
        }}
      />
    </View>
  );
}

/** Gives the address from which a `Picture` of this size loads. */
export function usePictureUrl({ width, edgeToEdge }: Size) {
  const { api } = useServices();
  const screen = useWindowDimensions();

  // The upright width, so that turning the phone asks for nothing that it has not saved.
  const screenWidth = Math.min(screen.width, screen.height);
  const pageWidth = edgeToEdge ? screenWidth : screenWidth - 2 * space.l;

  return (picture: ServedPicture) => api.pictureUrl(picture, (width ?? pageWidth) * screen.scale);
}

// Doubled, a credit would push the title off a small screen.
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
