import { useMap } from '@mantine/hooks';
import { limits, massKeyOf, type Occurrence } from '@parish/contract';
import type { IntentionWeek } from '@parish/contract/office';
import { useMutation } from '@tanstack/react-query';
import { useServices } from '../../data/services';
import { useUnsavedWork } from '../../ui/unsaved-work';
import { mondayOf, weekQuery } from './queries';

/** What was typed for one Mass, until the server has it. */
export interface CellEdit {
  mass: Occurrence;
  text: string;
  /** The text that the typing began from, and each one sent since, whose reply may have been lost. */
  replaces: string[];
  status: 'typing' | 'saving' | 'failed';
  error?: Error;
}

export type Cells = ReturnType<typeof useCells>;

/** The grid's edits. They belong to the page, so that turning the week loses none. */
export function useCells() {
  const { api, queryClient } = useServices();
  const edits = useMap<string, CellEdit>();
  const savedTexts = useMap<string, string | undefined>();
  useUnsavedWork(edits.size > 0);

  const weekKeyOf = ({ parishId, localDate }: Occurrence) =>
    weekQuery(api, parishId, mondayOf(localDate)).queryKey;
  const isLatest = (edit: CellEdit) => edits.get(massKeyOf(edit.mass)) === edit;

  const { mutate: send } = useMutation({
    // One at a time, so that a cell's second text cannot overtake its first.
    scope: { id: 'intentions' },
    mutationFn: ({ mass, text, replaces }: CellEdit) =>
      api.saveIntention(mass.eventId, mass.originalStart, { text, replaces }),
    async onSuccess(saved, edit) {
      const queryKey = weekKeyOf(edit.mass);

      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, (week) => week && withMass(week, saved));
      savedTexts.set(massKeyOf(saved), saved.intention);
      if (isLatest(edit)) edits.delete(massKeyOf(saved));
    },
    onError(error, edit) {
      if (isLatest(edit)) edits.set(massKeyOf(edit.mass), { ...edit, status: 'failed', error });
      void queryClient.invalidateQueries({ queryKey: weekKeyOf(edit.mass) });
    },
  });

  function type(mass: Occurrence, text: string) {
    const replaces = edits.get(massKeyOf(mass))?.replaces ?? [mass.intention ?? ''];

    edits.set(massKeyOf(mass), { mass, text, replaces, status: 'typing' });
  }

  function discard(mass: Occurrence) {
    edits.delete(massKeyOf(mass));
  }

  function save(mass: Occurrence) {
    const edit = edits.get(massKeyOf(mass));
    if (!edit || edit.status === 'saving') return;

    const { text, replaces } = edit;

    if (replaces.every((each) => each === text)) {
      discard(mass);
    } else if (text.length > limits.intentionLength) {
      edits.set(massKeyOf(mass), { mass, text, replaces, status: 'failed' });
    } else {
      const known = [...new Set([...replaces, text])].slice(0, limits.replacedIntentions);
      const sent: CellEdit = { mass, text, replaces: known, status: 'saving' };

      edits.set(massKeyOf(mass), sent);
      send(sent);
    }
  }

  return {
    type,
    save,
    discard,
    editOf: (mass: Occurrence) => edits.get(massKeyOf(mass)),
    textOf: (mass: Occurrence) => edits.get(massKeyOf(mass))?.text ?? mass.intention ?? '',
    isJustSaved: (mass: Occurrence) =>
      savedTexts.has(massKeyOf(mass)) && savedTexts.get(massKeyOf(mass)) === mass.intention,
    unsaved: [...edits.values()].filter(({ status }) => status !== 'saving'),
  };
}

function withMass({ days }: IntentionWeek, saved: Occurrence): IntentionWeek {
  const update = (mass: Occurrence) => (massKeyOf(mass) === massKeyOf(saved) ? saved : mass);

  return { days: days.map((day) => ({ ...day, masses: day.masses.map(update) })) };
}
