import type { InboxMessage } from '@parish/contract';
import { useLocalSearchParams, useRouter } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../data/use-services';
import { Awaiting } from '../../ui/awaiting';
import { Screen } from '../../ui/screen';
import { TextLink } from '../../ui/text-link';
import { SignInPrompt } from '../account/sign-in-prompt';
import { useUser } from '../account/use-user';
import { MessageText } from './message-text';
import { useMessage } from './use-message';

export function MessageScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const user = useUser();

  return (
    <Screen title={t('messages.detailTitle')}>
      {user ? <Message id={id} /> : <SignInPrompt message={t('messages.signIn')} />}
    </Screen>
  );
}

function Message({ id }: { id: string }) {
  const { query, message } = useMessage(id);

  return message ? <OpenedMessage message={message} /> : <Awaiting query={query} />;
}

function OpenedMessage({ message }: { message: InboxMessage }) {
  const { t } = useTranslation();
  const router = useRouter();
  const { readMarks } = useServices();
  const { id, groupId } = message;

  const onOpen = useEffectEvent(() => {
    if (message.readAt === null) readMarks.add(message);
  });
  useEffect(() => onOpen(), [id]);

  return (
    <>
      <MessageText message={message} />
      {groupId !== null && (
        <TextLink
          label={t('groups.settingsTitle')}
          onPress={() => router.push(`/groups/${groupId}`)}
        />
      )}
    </>
  );
}
