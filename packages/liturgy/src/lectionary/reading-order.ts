import type { ReadingKind } from '../vocabulary';
import type { AppointedPassage, AppointedReading } from './appointed';
import { passagesOf } from './choices';
import type { Choice, Lesson, LongVigil, Passage, Readings } from './table-types';

const noKnownVerse = '';

export function inReadingOrder(readings: Readings | LongVigil): AppointedReading[] {
  return 'lessons' in readings ? longVigilOrder(readings) : massOrder(readings);
}

function massOrder(readings: Readings): AppointedReading[] {
  const { procession, second, acclamation = noKnownVerse, gospel } = readings;
  const order: AppointedReading[] = [];

  if (procession) order.push({ ...reading('gospel', procession), procession: true });
  order.push(...lessonOrder(readings));
  if (second) order.push(reading('second', second));
  order.push(reading('acclamation', acclamation), reading('gospel', gospel));

  return order;
}

function longVigilOrder({ lessons, second, alleluiaPsalm, gospel }: LongVigil): AppointedReading[] {
  return [
    ...lessons.flatMap(lessonOrder),
    reading('second', second),
    alleluiaPsalm ? reading('psalm', alleluiaPsalm) : reading('acclamation', noKnownVerse),
    reading('gospel', gospel),
  ];
}

function lessonOrder({ first, psalm }: Lesson): AppointedReading[] {
  return [reading('first', first), reading('psalm', psalm)];
}

function reading(kind: ReadingKind, choice: Choice): AppointedReading {
  const [usual, ...others] = passagesOf(choice);
  const alternatives = others.map((other) => ({ shorterForm: false, ...spelledOut(other) }));

  return { kind, ...spelledOut(usual), alternatives };
}

function spelledOut(passage: Passage): AppointedPassage & { shorterForm?: boolean } {
  return typeof passage === 'string' ? { citation: passage } : passage;
}
