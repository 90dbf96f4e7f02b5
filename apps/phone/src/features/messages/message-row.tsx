import type { InboxMessage } from '@parish/contract';
import { dotted } from '@parish/presentation';
import { useRouter } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../ui/icon';
import { Picture } from '../../ui/picture';
import { Ruled } from '../../ui/row';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useParishName } from '../favorites/use-favorites';
import { useSentTime } from './use-sent-time';

export const MessageRow = memo(function MessageRow({ message }: { message: InboxMessage }) {
  const { t } = useTranslation();
  const router = useRouter();
  const parishNameOf = useParishName();
  const sent = useSentTime(message.sentAt);
  const sender = dotted(message.groupName, parishNameOf(message));
  const isUnread = message.readAt === null;
  const [flyerPage] = message.flyer;

  return (
    <Ruled>
      <Touchable
        aria-label={dotted(
          isUnread && t('messages.unread'),
          message.title,
          flyerPage && t('flyers.title'),
          sender,
          sent.brief,
        )}
        onPress={() => router.push(`/messages/${message.id}`)}
        style={styles.row}
      >
        <View style={styles.heading}>
          <View style={styles.sender}>
            {isUnread && <Icon name="ellipse" size={10} />}
            <Text variant={isUnread ? 'label' : 'caption'} tone={isUnread ? 'accent' : 'faded'}>
              {sender}
            </Text>
          </View>
          <Text variant="caption" tone="faded">
            {sent.brief}
          </Text>
        </View>
        <View style={styles.content}>
          <View style={styles.words}>
            <Text variant={isUnread ? 'title' : 'reading'}>{message.title}</Text>
            <Text variant="caption" tone="faded" numberOfLines={2}>
              {message.body.replace(/\s+/g, ' ')}
            </Text>
          </View>
          {flyerPage && <Picture picture={flyerPage} width={52} aspectRatio={3 / 4} />}
        </View>
      </Touchable>
    </Ruled>
  );
});

const styles = StyleSheet.create({
  row: { gap: space.xs, paddingVertical: space.m },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.m,
  },
  content: { flexDirection: 'row', gap: space.m },
  words: { flex: 1, gap: space.xs },
  sender: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: space.xs },
});
