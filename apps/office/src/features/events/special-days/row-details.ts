import type { Parish } from '@parish/contract';
import type { SheetRow } from '@parish/editing';
import { languageName } from '../words';

/** The names of a time's language and church, where it has them. */
export function rowDetails({ language, churchId }: SheetRow, { churches }: Parish) {
  return [
    language ? languageName(language) : undefined,
    churches.find(({ id }) => id === churchId)?.name,
  ];
}
