import { Text } from '@mantine/core';
import type { Artwork } from '@parish/contract';
import { CroppedArt } from '../../../ui/cropped-art';

/** The inside of a link or a button. */
export function ArtCard({ artwork }: { artwork: Artwork }) {
  return (
    <>
      <CroppedArt picture={artwork.picture} width={320} aspectRatio={4 / 3} />
      <Text span display="block" ff="heading" fw={600} lh={1.3} mt="xs">
        {artwork.title}
      </Text>
      <Text span display="block" c="dimmed" size="sm">
        {artwork.artist}
      </Text>
    </>
  );
}
