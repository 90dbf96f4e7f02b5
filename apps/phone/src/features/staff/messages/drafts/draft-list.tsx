import { MessageDrafts, type MessageDraft } from '@parish/contract';
import { messageDraftsKey } from '@parish/editing';
import { dotted } from '@parish/presentation';
import { useQuery } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { savedQuery } from '../../../../data/saved-query';
import { useServices } from '../../../../data/use-services';
import { Ruled } from '../../../../ui/row';
import { Rubric, Section } from '../../../../ui/section';
import { Text } from '../../../../ui/text';
import { space } from '../../../../ui/theme';
import { Touchable } from '../../../../ui/touchable';
import { useKeptEdits } from './kept-edits';
import { useDraftWords } from './use-draft-words';

export function useMessageDrafts(parishId: string) {
  const { api, device } = useServices();

  return useQuery({
    ...savedQuery(device.cache, {
      queryKey: messageDraftsKey(parishId),
      schema: MessageDrafts,
      fetch: () => api.listMessageDrafts(parishId),
    }),
    staleTime: 0,
  });
}

/** Goes above the sent messages, and ends in their heading. It draws nothing without drafts. */
export function DraftList({ parishId, drafts }: { parishId: string; drafts: MessageDraft[] }) {
  const { t } = useTranslation();
  const router = useRouter();
  const { statusOf } = useDraftWords();
  const open = (id: string) => router.push(`/staff/${parishId}/messages/drafts/${id}`);

  const orphanedEdits = useKeptEdits(parishId).filter(({ draftId }) =>
    drafts.every(({ id }) => id !== draftId),
  );
  if (drafts.length + orphanedEdits.length === 0) return null;

  function audienceOf({ groupName, alsoTo }: MessageDraft) {
    const audience = groupName ?? t('staffMessages.wholeParish');
    const more = alsoTo.length;

    return more > 0 ? t('messageDrafts.andMore', { audience, more }) : audience;
  }

  return (
    <View style={{ gap: space.xl }}>
      <Section title={t('messageDrafts.listTitle')}>
        {drafts.map((draft) => (
          <DraftRow
            key={draft.id}
            title={draft.title}
            detail={dotted(statusOf(draft), audienceOf(draft), draft.savedBy)}
            needsAttention={draft.missed !== null}
            onPress={() => open(draft.id)}
          />
        ))}
        {orphanedEdits.map(({ draftId, title }) => (
          <DraftRow
            key={draftId}
            title={title}
            detail={t('messageDrafts.onlyHere')}
            needsAttention
            onPress={() => open(draftId)}
          />
        ))}
      </Section>
      <Rubric>{t('messageDrafts.sentHeading')}</Rubric>
    </View>
  );
}

interface DraftRowProps {
  title: string;
  detail: string;
  needsAttention: boolean;
  onPress: () => void;
}

function DraftRow({ title, detail, needsAttention, onPress }: DraftRowProps) {
  const { t } = useTranslation();

  return (
    <Ruled>
      <Touchable onPress={onPress} style={{ paddingVertical: space.m }}>
        <Text variant="title">{title || t('messageDrafts.untitled')}</Text>
        <Text variant="caption" tone={needsAttention ? 'danger' : 'faded'}>
          {detail}
        </Text>
      </Touchable>
    </Ruled>
  );
}
