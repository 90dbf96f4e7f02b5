import { Anchor, Group, Image } from '@mantine/core';
import { imagePath, longestImageSide } from '@parish/contract';
import { useServices } from '../../data/services';

/** Side by side. Each opens at its full size in a new tab. */
export function FlyerPages({ ids, width }: { ids: string[]; width: number }) {
  const { api } = useServices();
  const urlOf = (id: string, pixels: number) => api.pictureUrl({ url: imagePath(id) }, pixels);

  return (
    <Group gap="sm" align="flex-start">
      {ids.map((id, index) => (
        // Two pages that are alike have the same id.
        <Anchor key={index} href={urlOf(id, longestImageSide)} target="_blank">
          <Image
            src={urlOf(id, width * 2)}
            alt={ids.length === 1 ? 'Flyer' : `Flyer, page ${index + 1} of ${ids.length}`}
            w={width}
            bd="1px solid var(--hairline)"
          />
        </Anchor>
      ))}
    </Group>
  );
}
