import type { AffectedDate } from '@parish/contract';
import { affectedDatesQuestion } from '@parish/presentation';
import { confirm } from '../../ui/confirm';

export function confirmDates(dates: AffectedDate[]) {
  const question = affectedDatesQuestion(dates, 'en');

  return confirm({ ...question, confirmLabel: 'Save', cancelLabel: 'Keep editing' });
}
