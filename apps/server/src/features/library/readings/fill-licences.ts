import type { Licence } from '@parish/contract/office';
import type { Language } from '@parish/liturgy/vocabulary';
import { rowRefusal } from '../../../refusal';
import type { StoredLicence } from './licences';

interface TypedRow extends Partial<Licence> {
  row: number;
  language?: Language;
}

/**
 * Lets a file name its language, translation and copyright once, or leave them to the stored
 * passages. The function returned fills a row's blanks, and refuses one that could mean two things.
 */
export function licenceFiller(rows: TypedRow[], stored: StoredLicence[]) {
  const fileLanguage = onlyValue(rows.map(({ language }) => language));
  const translations = { en: usualTranslation('en'), es: usualTranslation('es') };
  const copyrights = new Map([
    ...stored.map(({ translation, copyright }) => [translation, copyright] as const),
    ...typedCopyrights(),
  ]);

  function usualTranslation(language: Language) {
    const typed = rows.filter(
      (row) => row.translation && (row.language ?? fileLanguage) === language,
    );
    const named = typed.length > 0 ? typed : stored.filter((each) => each.language === language);

    return onlyValue(named.map(({ translation }) => translation));
  }

  function translationOf({ language = fileLanguage, translation }: TypedRow) {
    return translation ?? (language && translations[language]);
  }

  function typedCopyrights() {
    const typed = new Map<string, string>();

    for (const row of rows) {
      const translation = translationOf(row);
      if (!translation || !row.copyright) continue;

      if ((typed.get(translation) ?? row.copyright) !== row.copyright) {
        throw rowRefusal(row.row, `the rows above give "${translation}" another copyright line`);
      }
      typed.set(translation, row.copyright);
    }
    return typed;
  }

  return (row: TypedRow): Licence & { language: Language } => {
    const language = row.language ?? fileLanguage;
    if (!language) throw unclearBlank(row, 'language');

    const translation = translationOf(row);
    if (!translation) throw unclearBlank(row, 'translation');

    const copyright = copyrights.get(translation);
    if (!copyright) {
      throw rowRefusal(row.row, `copyright is blank. Give it in one row of "${translation}"`);
    }

    return { language, translation, copyright };
  };
}

function onlyValue<Value>(values: (Value | undefined)[]): Value | undefined {
  const [first, second] = new Set(values.filter((value) => value !== undefined));

  return second === undefined ? first : undefined;
}

function unclearBlank({ row }: TypedRow, column: string) {
  return rowRefusal(
    row,
    `${column} is blank. Give it in one row, or in every row if there are several`,
  );
}
