// These texts are model-written, from memory, and no hagiographer has checked them. Each is keyed
// by its celebration's id, and says "tradition" of whatever history cannot confirm.
import type { Language } from '@parish/liturgy/vocabulary';
import { april } from './april';
import { august } from './august';
import { december } from './december';
import { feastsOfMary } from './feasts-of-mary';
import { feastsOfTheLord } from './feasts-of-the-lord';
import { february } from './february';
import { holyWeekAndEaster } from './holy-week-and-easter';
import { january } from './january';
import { july } from './july';
import { june } from './june';
import { march } from './march';
import { may } from './may';
import { november } from './november';
import { october } from './october';
import { otherDays } from './other-days';
import { september } from './september';

type Texts = Record<string, Record<Language, string>>;

const saints: Texts = {
  ...january,
  ...february,
  ...march,
  ...april,
  ...may,
  ...june,
  ...july,
  ...august,
  ...september,
  ...october,
  ...november,
  ...december,
};

const feasts: Texts = { ...feastsOfTheLord, ...holyWeekAndEaster, ...feastsOfMary, ...otherDays };

export const originalTexts = new Map(Object.entries({ ...saints, ...feasts }));

export function isFeast(celebrationId: string): boolean {
  return celebrationId in feasts;
}
