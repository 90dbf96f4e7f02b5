import type { InboxMessage } from '@parish/contract';
import { dotted } from '@parish/presentation';
import { View } from 'react-native';
import { LinkedText } from '../../ui/linked-text';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { useParishName } from '../favorites/use-favorites';
import { Flyer } from './flyer';
import { useSentTime } from './use-sent-time';

export function MessageText({ message }: { message: Omit<InboxMessage, 'readAt' | 'replyTo'> }) {
  const parishNameOf = useParishName();
  const sent = useSentTime(message.sentAt);

  return (
    <>
      <View style={{ gap: space.xs }}>
        <Text variant="rubric" tone="accent">
          {dotted(message.groupName, parishNameOf(message))}
        </Text>
        <Text role="heading" variant="display" selectable>
          {message.title}
        </Text>
        <Text variant="caption" tone="faded">
          {sent.full}
        </Text>
      </View>
      <LinkedText variant="reading">{message.body}</LinkedText>
      {message.flyer.length > 0 && <Flyer pages={message.flyer} />}
    </>
  );
}
