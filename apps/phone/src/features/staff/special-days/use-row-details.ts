import type { SheetRow } from '@parish/editing';
import { useTranslation } from 'react-i18next';
import { languageName } from '../../events/language-name';
import { useParish } from '../../parishes/use-parish';

/** The names of a time's language and church, where it has them. */
export function useRowDetails(parishId: string) {
  const { t } = useTranslation();
  const churches = useParish(parishId).data?.churches ?? [];

  return ({ language, churchId }: SheetRow) => [
    languageName(t, language),
    churches.find(({ id }) => id === churchId)?.name,
  ];
}
