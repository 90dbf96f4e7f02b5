import { plainLine, type Piece } from '../pieces/pieces';
import { startsWithTime } from '../pieces/schedule-lines';

/**
 * Text that is shown only with what follows it. Word keeps a drop capital in a paragraph of its
 * own. A struck-out day is needed while one of its times stands, or that time would fall under the
 * day before.
 */
export interface LeadIn {
  kind: 'dropCapital' | 'struckDay';
  text: string;
}

export function joinLeadIns(items: (Piece | LeadIn)[]): Piece[] {
  return items.flatMap((item, index): Piece[] => {
    if (item.kind === 'drawing' || item.kind === 'row') return [item];
    if (item.kind !== 'line') return [];

    const above = items[index - 1];
    if (above?.kind === 'dropCapital') return [{ ...item, text: above.text + item.text }];
    if (above?.kind === 'struckDay' && startsWithTime(item.text)) {
      return [plainLine(above.text), item];
    }
    return [item];
  });
}
