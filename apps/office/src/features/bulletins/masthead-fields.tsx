import { Anchor, TextInput } from '@mantine/core';
import { limits, NewBulletin, type Artwork } from '@parish/contract';
import type { EditionStore } from '@parish/editing';
import type { CalendarDay } from '@parish/liturgy/vocabulary';
import { useStore } from 'zustand';
import { CoverPicker } from './cover-picker';
import { LimitedText } from './limited-text';

interface MastheadFieldsProps {
  store: EditionStore;
  cover: Artwork | undefined;
  day: CalendarDay | undefined;
}

export function MastheadFields({ store, cover, day }: MastheadFieldsProps) {
  const title = useStore(store, (draft) => draft.title);
  const editionDate = useStore(store, (draft) => draft.editionDate);
  const suggestion = day?.celebrations[0].title;
  const dateFault = NewBulletin.shape.editionDate.safeParse(editionDate).error?.issues[0];

  return (
    <>
      <LimitedText
        label="Title"
        value={title}
        limit={limits.titleLength}
        onChange={(typed) => store.setState({ title: typed })}
      />
      {title === '' && suggestion && (
        <Anchor
          component="button"
          ta="left"
          w="fit-content"
          onClick={() => store.setState({ title: suggestion })}
        >
          Use “{suggestion}”
        </Anchor>
      )}
      <TextInput
        type="date"
        label="Edition date"
        maw="14rem"
        value={editionDate ?? ''}
        error={dateFault && `The date ${dateFault.message}`}
        onChange={({ target }) => store.setState({ editionDate: target.value || null })}
      />
      <CoverPicker
        cover={cover}
        season={day?.season ?? 'ordinary'}
        onPick={(coverArtId) => store.setState({ coverArtId })}
      />
    </>
  );
}
