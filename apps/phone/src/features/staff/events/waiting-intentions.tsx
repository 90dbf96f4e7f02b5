import type { WaitingIntention } from '@parish/contract';
import { useIntentionMoves } from '@parish/editing';
import { dotted } from '@parish/presentation';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useServices } from '../../../data/use-services';
import { useFormat } from '../../../i18n/use-format';
import { Button } from '../../../ui/button';
import { Callout } from '../../../ui/callout';
import { ErrorNotice } from '../../../ui/error-notice';
import { Text } from '../../../ui/text';
import { space } from '../../../ui/theme';
import { refreshEvents, staffEventsKey } from './event-queries';

interface Props {
  parishId: string;
  /** For a screen that is about these dates alone. */
  dates?: string[];
}

const mostShown = 3;

export function useWaitingIntentions(parishId: string) {
  const { api } = useServices();

  return useQuery({
    queryKey: [...staffEventsKey(parishId), 'waiting-intentions'],
    queryFn: () => api.listWaitingIntentions(parishId),
  });
}

/** Asks where each intention goes whose Mass was cancelled or deleted. */
export function WaitingIntentions({ parishId, dates }: Props) {
  const { t } = useTranslation();
  const { data } = useWaitingIntentions(parishId);

  const waiting = (data?.intentions ?? []).filter(
    ({ start }) => !dates || dates.includes(start.slice(0, 10)),
  );
  if (waiting.length === 0) return null;

  return (
    <Callout>
      <Text role="heading" variant="strong">
        {t('staffEvents.intentionsWaiting', { count: waiting.length })}
      </Text>
      {waiting.slice(0, mostShown).map((intention) => (
        <Offer key={intention.id} parishId={parishId} intention={intention} />
      ))}
      <Text variant="caption" tone="faded">
        {t('staffEvents.intentionsHint')}
      </Text>
    </Callout>
  );
}

function Offer({ parishId, intention }: { parishId: string; intention: WaitingIntention }) {
  const { t } = useTranslation();
  const services = useServices();
  const format = useFormat();
  const { text, start, churchName, offer } = intention;

  const move = useIntentionMoves({
    api: services.api,
    parishId,
    onMoved: () => services.device.toast(t('staffEvents.intentionMoved'), 'done'),
    refresh: () => refreshEvents(services, parishId),
  });

  const nameOf = (time: string, church?: string | null) =>
    dotted(format.date(time.slice(0, 10), 'shortDay'), format.time(time), church);

  return (
    <View style={{ gap: space.xs }}>
      <Text variant="reading">{text}</Text>
      <Text variant="caption" tone="faded">
        {t('staffEvents.intentionWas', { mass: nameOf(start, churchName) })}
      </Text>
      <ErrorNotice error={move.error} />
      {offer && (
        <Button
          variant="outlined"
          label={t('staffEvents.moveIntention', { mass: nameOf(offer.start, offer.church?.name) })}
          busy={move.isPending}
          onPress={() => move.mutate([intention])}
        />
      )}
    </View>
  );
}
