import type { Block } from '@parish/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LinkedText } from '../../ui/linked-text';
import { Picture } from '../../ui/picture';
import { Text } from '../../ui/text';
import { space, useTheme } from '../../ui/theme';
import { ScheduleTable } from './schedule-table';

export function BlockView({ block }: { block: Block }) {
  switch (block.type) {
    case 'heading':
      return (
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
      return <Photo block={block} />;
    case 'schedule':
      return <ScheduleTable block={block} />;
    case 'announcement':
      return <Announcement block={block} />;
  }
}

function Photo({ block: { picture, description = '', text } }: { block: Block }) {
  const { t } = useTranslation();

  return (
    <View style={styles.photo}>
      {picture && (
        <Picture edgeToEdge picture={picture} description={description || t('bulletins.photo')} />
      )}
      {text ? (
        <LinkedText variant="aside" tone="faded">
          {text}
        </LinkedText>
      ) : null}
    </View>
  );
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
  paragraph: { paddingTop: space.m },
  photo: { gap: space.s, paddingTop: space.l, paddingBottom: space.s },
  announcement: {
    gap: space.s,
    marginTop: space.l,
    padding: space.l,
    borderWidth: 1,
    borderTopWidth: 3,
  },
});
