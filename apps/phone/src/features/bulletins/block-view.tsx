import type { Block, BulletinPage } from '@parish/contract';
import { StyleSheet, View } from 'react-native';
import { LinkedText } from '../../ui/linked-text';
import { Text } from '../../ui/text';
import { space, useTheme } from '../../ui/theme';
import { PictureBlock } from './picture-block';
import { ScheduleTable } from './schedule-table';

interface Props {
  block: Block;
  above: Block | undefined;
  pages: BulletinPage[];
  onEnlarge: (imageUrl: string) => void;
}

export function BlockView({ block, above, pages, onEnlarge }: Props) {
  switch (block.type) {
    case 'heading':
      return above?.type === 'heading' ? (
        <Text role="heading" variant="title" style={styles.subheading}>
          {block.text}
        </Text>
      ) : (
        <Text role="heading" variant="headline" tone="accent" style={styles.heading}>
          {block.text}
        </Text>
      );
    case 'paragraph':
      return (
        <LinkedText variant="reading" style={styles.paragraph}>
          {block.text ?? ''}
        </LinkedText>
      );
    case 'image':
      return <PictureBlock block={block} pages={pages} onEnlarge={onEnlarge} />;
    case 'schedule':
      return <ScheduleTable block={block} />;
    case 'announcement':
      return <Announcement block={block} />;
  }
}

function Announcement({ block: { title, text } }: { block: Block }) {
  const { raised, hairline, accent } = useTheme();
  const colours = { backgroundColor: raised, borderColor: hairline, borderTopColor: accent };

  return (
    <View style={[styles.announcement, colours]}>
      {title ? (
        <Text role="heading" variant="title">
          {title}
        </Text>
      ) : null}
      {text ? <LinkedText variant="reading">{text}</LinkedText> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: space.xl },
  subheading: { paddingTop: space.s },
  paragraph: { paddingTop: space.m },
  announcement: {
    gap: space.s,
    marginTop: space.l,
    padding: space.l,
    borderWidth: 1,
    borderTopWidth: 3,
  },
});
