import type { ParishSummary, StaffEvent } from '@parish/contract';
import { formOfEvent, isPerpetualAdoration, laterPieces } from '@parish/editing';
import { dotted } from '@parish/presentation';
import { useRouter } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../ui/empty-state';
import { QueryFallback } from '../../../ui/query-fallback';
import { Row } from '../../../ui/row';
import { ListScreen } from '../../../ui/screen';
import { languageName } from '../../events/language-name';
import { editorHref } from './editor-href';
import { useSeries } from './event-queries';
import { useEventWords } from './use-event-words';

interface Props {
  parish: ParishSummary;
  actions: ReactNode;
  header: ReactElement;
}

export function SeriesList({ parish, actions, header }: Props) {
  const { t } = useTranslation();
  const router = useRouter();
  const query = useSeries(parish.id);
  const words = useEventWords(parish);

  const whenOf = (event: StaffEvent) =>
    isPerpetualAdoration(formOfEvent(event, parish.timezone))
      ? t('staffEvents.perpetual')
      : dotted(words.recurrence(event), words.times(event));

  return (
    <ListScreen
      title={t('staffEvents.title')}
      hasSavedContent={query.data !== undefined}
      actions={actions}
      onRefresh={query.refetch}
      ListHeaderComponent={header}
      data={query.data?.events}
      keyExtractor={({ id }) => id}
      renderItem={({ item: event }) => (
        <Row
          title={event.title}
          detail={[
            dotted(whenOf(event), languageName(t, event.language), words.place(event)),
            ...laterPieces(event).map(words.piece),
          ].join('\n')}
          onPress={() => router.push(editorHref(parish.id, { scope: 'all', id: event.id }))}
        />
      )}
      ListEmptyComponent={
        query.data ? (
          <EmptyState icon="repeat" message={t('staffEvents.noSeries')} />
        ) : (
          <QueryFallback query={query} />
        )
      }
    />
  );
}
