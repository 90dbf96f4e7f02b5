import type { Artwork, Bulletin, ParishSummary } from '@parish/contract';
import {
  stageOf,
  useEditionStore,
  useRestoredEdition,
  useSchedulesFollowingDate,
  type DraftStorage,
  type EditionDraft,
} from '@parish/editing';
import { editionFieldWords } from '@parish/presentation';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useServices } from '../../../data/use-services';
import { useLanguage } from '../../../i18n/use-language';
import { Button } from '../../../ui/button';
import { IconButton } from '../../../ui/icon-button';
import { Notice } from '../../../ui/notice';
import { Screen } from '../../../ui/screen';
import { space } from '../../../ui/theme';
import { RestoredDraftNotice } from '../../account/restored-draft-notice';
import { useCalendarDay } from '../../liturgy/use-calendar-days';
import { useParishToday } from '../events/use-parish-today';
import { BlockList } from './block-list';
import { CoverPicker } from './cover-picker';
import { EditionPreview } from './edition-preview';
import { MastheadFields } from './masthead-fields';
import { SaveButtons } from './save-buttons';
import { TakeBackButtons } from './take-back-buttons';
import { usePublishingWords } from './use-publishing-words';
import { useArtLibrary } from './use-staff-bulletins';

interface Props {
  parish: ParishSummary;
  bulletin: Bulletin;
  storage: DraftStorage<EditionDraft>;
  isDeleted: boolean;
}

export function BulletinEditor({ parish, bulletin, storage, isDeleted }: Props) {
  const { t } = useTranslation();
  const language = useLanguage();
  const words = usePublishingWords();
  const today = useParishToday(parish);
  const store = useEditionStore(bulletin, storage);
  const restored = useRestoredEdition({ bulletin, store });
  useSchedulesFollowingDate({ bulletin, store }, useServices().api);

  const editionDate = useStore(store, (draft) => draft.editionDate);
  const coverArtId = useStore(store, (draft) => draft.coverArtId);
  const isMerged = useStore(store, (draft) => draft.isMerged);

  const [sheet, setSheet] = useState<'covers' | 'preview' | 'theirs'>();
  const closeSheet = () => setSheet(undefined);

  const date = editionDate ?? today;
  const day = useCalendarDay(date, parish.calendarRegion);
  const artworks = useArtLibrary().data?.artworks ?? [];
  const cover = [bulletin.cover, ...artworks].find((each) => each?.id === coverArtId) ?? null;

  function pickCover({ id }: Artwork) {
    store.setState({ coverArtId: id });
    closeSheet();
  }

  return (
    <>
      <Screen
        title={t(`staffBulletins.editTitle.${stageOf(bulletin)}`)}
        actions={
          <IconButton
            icon="eye-outline"
            label={t('staffBulletins.preview')}
            onPress={() => setSheet('preview')}
          />
        }
      >
        {isDeleted && <Notice icon="trash-outline">{t('staffBulletins.deletedMeanwhile')}</Notice>}
        {bulletin.schedule && (
          <View style={{ marginBottom: space.l }}>
            <Notice icon="time-outline">{words.stage(bulletin)}</Notice>
          </View>
        )}
        <RestoredDraftNotice
          restored={restored}
          describe={(edition) => editionFieldWords(edition, language)}
        />
        <MastheadFields
          store={store}
          cover={cover}
          suggestedTitle={day?.celebrations[0].title}
          onChooseCover={() => setSheet('covers')}
        />
        <BlockList store={store} parishId={parish.id} firstDay={date} />
        {isMerged && (
          <>
            <Notice icon="people-outline">{t('staffBulletins.editedMeanwhile')}</Notice>
            <Button
              variant="plain"
              label={t('staffBulletins.seeTheirs')}
              onPress={() => setSheet('theirs')}
            />
          </>
        )}
        <SaveButtons edition={{ bulletin, store }} timezone={parish.timezone} />
        <TakeBackButtons edition={{ bulletin, store }} />
      </Screen>
      {sheet === 'covers' && (
        <CoverPicker
          season={day?.season ?? 'ordinary'}
          chosenId={cover?.id}
          onPick={pickCover}
          onClose={closeSheet}
        />
      )}
      {sheet === 'preview' && (
        <EditionPreview
          title={t('staffBulletins.preview')}
          bulletin={{ ...bulletin, ...store.getState(), cover }}
          onClose={closeSheet}
        />
      )}
      {sheet === 'theirs' && (
        <EditionPreview
          title={t('staffBulletins.theirVersion')}
          bulletin={bulletin}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
