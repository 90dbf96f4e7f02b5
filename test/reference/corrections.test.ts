import { languages } from '@parish/liturgy/vocabulary';
import { corrections } from '@parish/server/features/library/bible/corrections/index';
import { passageText } from '@parish/server/features/library/bible/passage-text';
import { passagesAsSpelled } from '@parish/server/features/library/readings/lectionary-passages';
import { expect, test } from 'vitest';
import { readWholeBibles } from './whole-bibles';

const bibles = await readWholeBibles();

const notForTheAmbo = {
  en: /know her sexually|urinat|only born|Baptizer|Yahweh|Selah|[\d\\|]/,
  es: /sexualmente|Jechoniah|día de reposo|Yahvé|vosotros|vuestr|nomás|ahorita|\bchance\b|\bonda\b|[\d\\|']/,
};

test.each(languages)('every correction of a verse finds its words in the %s Bible', (language) => {
  const texts = new Map(
    [...bibles[language]].flatMap(([book, verses]) =>
      verses.map(({ chapter, verse, text }): [string, string] => [
        `${book} ${chapter}:${verse}`,
        text,
      ]),
    ),
  );

  const misfits = corrections[language]
    .flatMap(({ changes }) => Object.entries(changes))
    .filter(([place]) => place.includes(':'))
    .flatMap(([place, words]) => Object.keys(words).map((printed) => ({ place, printed })))
    .filter(({ place, printed }) => !texts.get(place)?.includes(printed));

  expect(misfits).toEqual([]);
});

test.each(languages)('no passage in %s has markup or words unfit for the ambo', (language) => {
  const unfit = passagesAsSpelled().filter((passage) =>
    notForTheAmbo[language].test(passageText(passage, bibles[language], language) ?? ''),
  );

  expect(unfit).toEqual([]);
});
