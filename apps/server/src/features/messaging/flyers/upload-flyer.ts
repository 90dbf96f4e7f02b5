import type { Flyer, FlyerPage } from '@parish/contract';
import type { Context } from '../../../context';
import type { IncomingFile } from '../../../files/incoming-file';
import { storePreparedImage } from '../../library/images/store-image';

/** Each page becomes one of the parish's uploads. The PDF itself is not kept. */
export async function uploadFlyer(
  context: Context,
  parishId: string,
  file: IncomingFile,
): Promise<Flyer> {
  const pages: FlyerPage[] = [];

  for (const image of await context.fileReaders.read('flyer', file, parishId)) {
    const picture = await storePreparedImage(context, image);

    pages.push({ ...picture, description: image.words });
  }
  return { pages };
}
