export { customaryStartOf, findNovena, novenas } from './catalogue';
export { daysInNovena, reminderDatesOf, stageOf, withDayPrayed, withLastDayUndone } from './count';
export type { Novena } from './novena';
