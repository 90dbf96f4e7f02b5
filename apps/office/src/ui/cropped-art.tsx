import { Image } from '@mantine/core';
import type { Picture } from '@parish/contract';
import { useServices } from '../data/services';

interface CroppedArtProps {
  picture: Pick<Picture, 'url' | 'focalX' | 'focalY'>;
  /** About how wide it is drawn. */
  width: number;
  aspectRatio: number;
  alt?: string;
}

export function CroppedArt({ picture, width, aspectRatio, alt = '' }: CroppedArtProps) {
  const { api } = useServices();
  const objectPosition = `${picture.focalX * 100}% ${picture.focalY * 100}%`;

  return (
    <Image
      src={api.pictureUrl(picture, width * devicePixelRatio)}
      alt={alt}
      loading="lazy"
      bg="var(--hairline)"
      style={{ aspectRatio, objectPosition }}
    />
  );
}
