export { createClient, type Client } from './client';
export { ApiError, UnreachableError } from './errors';
export { loadEditable } from './load-editable';
export { isStranded, saveEdit, saveNewEvent, type SaveOutcome } from './save-event';
export { saveEdition } from './save-edition';
export { fetchWeekRows, nextEditionWithItsWeek, type ParishWeek } from './week-schedule';
