import type { TFunction } from 'i18next';

/** A language that the catalogue has no name for shows as its code. */
export function languageName(t: TFunction, code: string | null) {
  if (code === null) return undefined;

  const names: Record<string, string> = t('events.language', { returnObjects: true });

  return names[code] ?? code.toUpperCase();
}
