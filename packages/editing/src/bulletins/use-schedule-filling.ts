import type { Client } from '@parish/client';
import { listsAnotherWeek, NewBulletin, type Block, type ScheduleWeek } from '@parish/contract';
import type { Language } from '@parish/liturgy/vocabulary';
import { freshRowsFor } from '@parish/presentation';
import { skipToken, useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { fillSchedule, losesTypedRows, moveSchedule } from './calendar-schedule';
import type { DraftBlock, EditionDraft } from './edition-draft';
import type { OpenEdition } from './edition-store';
import { fetchWeek, fetchWeekRows, type ParishWeek } from './week-schedule';

interface Options {
  api: Client;
  week: ParishWeek;
  block: Block;
  onChange: (changes: Partial<Block>) => void;
  confirmReplacing: () => Promise<boolean>;
}

/** Fills a schedule block from the calendar. An empty week replaces no schedule typed by hand. */
export function useScheduleFilling({ api, week, block, onChange, confirmReplacing }: Options) {
  const { mutate, data, isPending, error } = useMutation({
    mutationFn: ({ firstDay, language }: ScheduleWeek) =>
      fetchWeekRows(api, { ...week, firstDay }, language),
    onSuccess(rows, filled) {
      if (rows.length > 0 || block.week) onChange(fillSchedule(block, filled, rows));
    },
  });

  async function fill(language: Language) {
    const filled = { firstDay: week.firstDay, language };
    const kept = fillSchedule(block, filled, []).rows;

    if (!losesTypedRows(block, kept) || (await confirmReplacing())) mutate(filled);
  }

  return { fill, isPending, error, isWeekEmpty: data?.length === 0 };
}

/**
 * Moves each schedule from the calendar to the edition's date as that changes. While one is left in
 * another week, the edition cannot be published.
 */
export function useSchedulesFollowingDate({ bulletin, store }: OpenEdition, api: Client): void {
  const { parishId } = bulletin;
  const firstDay = useStore(store, weekToFetch);

  const { data: calendar } = useQuery({
    queryKey: ['me', 'edition-week', parishId, firstDay],
    queryFn: firstDay ? () => fetchWeek(api, { parishId, firstDay }) : skipToken,
    gcTime: 0,
  });

  useEffect(() => {
    if (!calendar) return;

    const moved = (block: DraftBlock, index: number, blocks: DraftBlock[]): DraftBlock => {
      if (!block.week || block.week.firstDay === calendar.firstDay) return block;

      const week = { ...block.week, firstDay: calendar.firstDay };
      const fresh = freshRowsFor(block, blocks.slice(0, index), calendar);

      return { ...block, ...moveSchedule(block, week, fresh) };
    };

    store.setState(({ blocks }) => ({ blocks: blocks.map(moved) }));
  }, [calendar, store]);
}

function weekToFetch({ editionDate, blocks }: EditionDraft): string | null {
  const isNeeded = blocks.some((block) => listsAnotherWeek(block, editionDate));

  return isNeeded && NewBulletin.shape.editionDate.safeParse(editionDate).success
    ? editionDate
    : null;
}
