import { hasContent, type Bulletin } from '@parish/contract';
import { FlatList } from 'react-native';
import { space } from '../../../ui/theme';
import { BlockView } from '../../bulletins/block-view';
import { EditionAccent } from '../../bulletins/edition-accent';
import { Masthead } from '../../bulletins/masthead';
import { Sheet } from './sheet';

interface Props {
  title: string;
  bulletin: Bulletin;
  onClose: () => void;
}

export function EditionPreview({ title, bulletin, onClose }: Props) {
  return (
    <Sheet title={title} onClose={onClose}>
      <EditionAccent date={bulletin.editionDate}>
        <FlatList
          contentContainerStyle={{ padding: space.l }}
          ListHeaderComponent={<Masthead {...bulletin} />}
          data={bulletin.blocks.filter(hasContent)}
          renderItem={({ item }) => <BlockView block={item} />}
        />
      </EditionAccent>
    </Sheet>
  );
}
