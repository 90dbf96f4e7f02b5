import type { Artwork } from '@parish/contract';
import { View } from 'react-native';
import { Ornament } from './ornament';
import { ArtCredit, Picture } from './picture';
import { space } from './theme';

/** The credited picture that opens a page. Without one, the small cross does. */
export function Frontispiece({ artwork }: { artwork: Artwork | null }) {
  if (!artwork) return <Ornament />;

  return (
    <View style={{ gap: space.s, marginTop: -space.l }}>
      <Picture
        edgeToEdge
        picture={artwork.picture}
        aspectRatio={4 / 3}
        description={artwork.title}
      />
      <ArtCredit artwork={artwork} />
    </View>
  );
}
