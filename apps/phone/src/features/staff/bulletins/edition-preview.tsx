import { hasContent, pagesForReaders, type Bulletin } from '@parish/contract';
import { useState } from 'react';
import { FlatList } from 'react-native';
import { space } from '../../../ui/theme';
import { BlockView } from '../../bulletins/block-view';
import { EditionAccent } from '../../bulletins/edition-accent';
import { EnlargedPicture } from '../../bulletins/enlarged-picture';
import { Masthead } from '../../bulletins/masthead';
import { Sheet } from './sheet';

interface Props {
  title: string;
  bulletin: Bulletin;
  onClose: () => void;
}

export function EditionPreview({ title, bulletin, onClose }: Props) {
  const [enlargedUrl, setEnlargedUrl] = useState<string>();
  const blocks = bulletin.blocks.filter(hasContent);
  const pages = pagesForReaders(bulletin);

  return (
    <Sheet title={title} onClose={onClose}>
      <EditionAccent date={bulletin.editionDate}>
        <FlatList
          contentContainerStyle={{ padding: space.l }}
          ListHeaderComponent={<Masthead {...bulletin} />}
          data={blocks}
          renderItem={({ item, index }) => (
            <BlockView
              block={item}
              above={blocks[index - 1]}
              pages={pages}
              onEnlarge={setEnlargedUrl}
            />
          )}
        />
        {enlargedUrl !== undefined && (
          <EnlargedPicture
            blocks={blocks}
            pages={pages}
            imageUrl={enlargedUrl}
            onClose={() => setEnlargedUrl(undefined)}
          />
        )}
      </EditionAccent>
    </Sheet>
  );
}
