import type { Bulletin } from '@parish/contract';
import { useTranslation } from 'react-i18next';
import { PageViewer } from '../../ui/page-viewer/page-viewer';
import { usePictureUrl } from '../../ui/picture';

interface Props extends Pick<Bulletin, 'blocks' | 'pages'> {
  imageUrl: string;
  onClose: () => void;
}

/** A printed page opens among the others, and a photo alone. */
export function EnlargedPicture({ blocks, pages, imageUrl, onClose }: Props) {
  const { t } = useTranslation();
  const keptUrlOf = usePictureUrl({ edgeToEdge: true });
  const blockShowing = (url: string) => blocks.find((block) => block.imageUrl === url);

  const pageIndex = pages.findIndex((page) => page.imageUrl === imageUrl);
  if (pageIndex >= 0) {
    const described = pages.map((page) => ({
      ...page.picture,
      description: blockShowing(page.imageUrl)?.description ?? '',
    }));

    return (
      <PageViewer
        title={t('bulletins.printedPage')}
        pages={described}
        firstIndex={pageIndex}
        onClose={onClose}
      />
    );
  }

  // A photo can be taken down while it is open.
  const { picture, description = '' } = blockShowing(imageUrl) ?? {};
  if (!picture) return null;

  const photo = { ...picture, description, placeholderUrl: keptUrlOf(picture) };

  return (
    <PageViewer title={t('bulletins.photo')} pages={[photo]} firstIndex={0} onClose={onClose} />
  );
}
