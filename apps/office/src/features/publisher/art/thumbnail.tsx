import { Image } from '@mantine/core';
import type { Picture } from '@parish/contract';
import { api } from '../../../data/api';

/** Cropped around its focal point, as the app crops it. The words beside it say what it is. */
export function Thumbnail({ picture, ratio = 4 / 3 }: { picture: Picture; ratio?: number }) {
  const objectPosition = `${picture.focalX * 100}% ${picture.focalY * 100}%`;

  return (
    <Image
      src={api.pictureUrl(picture, 640)}
      alt=""
      loading="lazy"
      radius="sm"
      bg="var(--hairline)"
      style={{ aspectRatio: ratio, objectPosition }}
    />
  );
}
