import { Text } from '@mantine/core';
import type { Artwork } from '@parish/contract';
import { Thumbnail } from './thumbnail';

/** The inside of a link or a button. */
export function ArtCard({ artwork }: { artwork: Artwork }) {
  return (
    <>
      <Thumbnail picture={artwork.picture} />
      <Text span display="block" ff="heading" fw={600} lh={1.3} mt="xs">
        {artwork.title}
      </Text>
      <Text span display="block" c="dimmed" size="sm">
        {artwork.artist}
      </Text>
    </>
  );
}
