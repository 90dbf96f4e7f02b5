import { recurrenceOfRule } from '@parish/contract';
import { expect, test } from 'vitest';
import { describeRecurrence } from './recurrence-words';

const start = '2027-01-08T19:00';
const read = (rrule) => recurrenceOfRule(rrule, start, 'America/Chicago');

test.each([
  [null, 'Does not repeat', 'No se repite'],
  ['FREQ=DAILY;COUNT=9', 'Every day, 9 times', 'Cada día, 9 veces'],
  ['FREQ=WEEKLY;BYDAY=MO,TU,WE,TH,FR', 'Every weekday', 'De lunes a viernes'],
  [
    'FREQ=WEEKLY;BYDAY=FR,MO,WE',
    'Every Monday, Wednesday and Friday',
    'Cada lunes, miércoles y viernes',
  ],
  ['FREQ=WEEKLY;INTERVAL=2', 'Every other week on Friday', 'Cada 2 semanas, el viernes'],
  [
    'FREQ=WEEKLY;UNTIL=20270831',
    'Every Friday, until August 31, 2027',
    'Cada viernes, hasta el 31 de agosto de 2027',
  ],
  ['FREQ=MONTHLY;BYDAY=1FR', 'First Friday of every month', 'El primer viernes de cada mes'],
  ['FREQ=MONTHLY;BYDAY=-1SU', 'Last Sunday of every month', 'El último domingo de cada mes'],
  ['FREQ=MONTHLY;INTERVAL=3', 'Day 8 of every 3 months', 'El día 8 de cada 3 meses'],
  ['FREQ=YEARLY', 'Every year on January 8', 'Cada año, el 8 de enero'],
])('%s is worded "%s" and "%s"', (rrule, english, spanish) => {
  expect(describeRecurrence(read(rrule), start, 'en')).toBe(english);
  expect(describeRecurrence(read(rrule), start, 'es')).toBe(spanish);
});
