import type { NewEvent } from '@parish/contract';
import type { Context } from '../../../context';
import { Refusal } from '../../../refusal';
import { checkChurch } from '../../parishes/churches/churches';
import type { Series } from './recurrence';
import { faultOfRule } from './rule-fault';

/** Refuses what a schema cannot see: another parish's church, and a rule that gives no date. */
export async function checkEvent(
  { db }: Context,
  { parishId, timezone }: { parishId: string; timezone: string },
  { churchId, start, rrule = null, season }: NewEvent,
): Promise<void> {
  await checkChurch(db, parishId, churchId);
  checkRule({ localStart: start, rrule, season, timezone });
}

export function checkRule(series: Series): void {
  const fault = faultOfRule(series);
  if (fault) throw new Refusal(fault.code, `The repeat rule ${fault.words}`);
}
