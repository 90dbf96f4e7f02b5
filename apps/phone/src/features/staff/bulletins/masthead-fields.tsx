import { NewBulletin, type Artwork } from '@parish/contract';
import type { EditionStore } from '@parish/editing';
import { calendarRange } from '@parish/liturgy/calendar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useToday } from '../../../data/current-time';
import { useServices } from '../../../data/use-services';
import { useFormat } from '../../../i18n/use-format';
import { Chip, Chips } from '../../../ui/chip';
import { Picture } from '../../../ui/picture';
import { Row } from '../../../ui/row';
import { TextField } from '../../../ui/text-field';
import { space } from '../../../ui/theme';

interface Props {
  store: EditionStore;
  cover: Artwork | null;
  suggestedTitle: string | undefined;
  onChooseCover: () => void;
}

export function MastheadFields({ store, cover, suggestedTitle, onChooseCover }: Props) {
  const { t } = useTranslation();
  const title = useStore(store, (draft) => draft.title);
  const titleFits = NewBulletin.shape.title.safeParse(title).success;

  return (
    <View>
      {cover && (
        <View style={{ marginTop: -space.l, paddingBottom: space.l }}>
          <Picture edgeToEdge picture={cover.picture} aspectRatio={2} />
        </View>
      )}
      <TextField
        label={t('staffBulletins.title')}
        value={title}
        onChangeText={(typed) => store.setState({ title: typed })}
        error={titleFits ? undefined : t('errors.field.tooLong')}
        autoCapitalize="words"
      />
      {title === '' && suggestedTitle !== undefined && (
        <Chips>
          <Chip
            label={t('staffBulletins.useTitle', { title: suggestedTitle })}
            onPress={() => store.setState({ title: suggestedTitle })}
          />
        </Chips>
      )}
      <EditionDateRow store={store} />
      <Row
        icon="image-outline"
        title={t(cover ? 'staffBulletins.changeCover' : 'staffBulletins.chooseCover')}
        detail={cover?.title}
        onPress={onChooseCover}
      />
    </View>
  );
}

function EditionDateRow({ store }: { store: EditionStore }) {
  const { t } = useTranslation();
  const { DatePicker } = useServices().device;
  const format = useFormat();
  const today = useToday();
  const date = useStore(store, (draft) => draft.editionDate);
  const [isPicking, setIsPicking] = useState(false);

  function pick(picked: string) {
    setIsPicking(false);
    store.setState({ editionDate: picked });
  }

  return (
    <>
      <Row
        icon="calendar-outline"
        title={t('staffBulletins.editionDate')}
        detail={date === null ? t('staffBulletins.noDate') : format.date(date, 'full')}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <DatePicker
          value={date ?? today}
          min={calendarRange.first}
          max={calendarRange.last}
          locale={format.locale}
          labels={{
            title: t('staffBulletins.editionDate'),
            confirm: t('common.done'),
            cancel: t('common.cancel'),
          }}
          onPick={pick}
          onCancel={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
