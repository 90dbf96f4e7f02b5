import type { Client } from '@parish/client';
import { hasContent, type Block } from '@parish/contract';
import type { Language } from '@parish/liturgy/vocabulary';
import { useMutation } from '@tanstack/react-query';
import { fetchWeekRows, type ParishWeek } from './week-schedule';

interface Options {
  api: Client;
  week: ParishWeek;
  block: Block;
  onChange: (changes: Partial<Block>) => void;
  confirmReplacing: () => Promise<boolean>;
}

/** Fills a schedule block from the calendar. An empty week leaves the block as it is. */
export function useScheduleFilling({ api, week, block, onChange, confirmReplacing }: Options) {
  const { mutate, data, isPending, error } = useMutation({
    mutationFn: (language: Language) => fetchWeekRows(api, week, language),
    onSuccess(rows) {
      if (rows.length > 0) onChange({ rows });
    },
  });

  async function fill(language: Language) {
    if (!hasContent(block) || (await confirmReplacing())) mutate(language);
  }

  return { fill, isPending, error, isWeekEmpty: data?.length === 0 };
}
