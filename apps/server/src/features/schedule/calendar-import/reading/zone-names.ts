import { findIana } from 'windows-iana';

const ianaNames = Intl.supportedValuesOf('timeZone');

/** The IANA zone that an IANA or Windows identifier names. */
export function zoneOfIdentifier(tzid: string): string | undefined {
  return ianaNameOf(tzid) ?? findIana(tzid, '001')[0];
}

/**
 * The IANA zone behind a name that is meant for people, such as "(UTC-05:00) Eastern Time (US &
 * Canada)" or "Amsterdam, Berlin, Rome", or behind a program's own, such as
 * "/mozilla.org/20050126_1/America/Denver".
 */
export function zoneOfLabel(label: string): string | undefined {
  const words = label.replace(/^\((UTC|GMT)[^)]*\) */i, '');
  const region = words.replace(/( (standard|daylight))?( time)?( \((US|Canada).*\))?$/i, '');
  const path = /[a-z]+(\/[a-z_-]+){1,2}$/i.exec(label)?.[0].split('/') ?? [];

  const guesses = [
    `US/${region === 'Indiana (East)' ? 'East-Indiana' : region}`,
    `Canada/${region}`,
    path.join('/'),
    path.slice(1).join('/'),
    ...words.split(', ').map(zoneOfCity),
  ];
  return guesses.map((guess) => guess && ianaNameOf(guess)).find(Boolean);
}

function zoneOfCity(city: string): string | undefined {
  const ending = `/${city.replaceAll(' ', '_')}`;

  return ianaNames.find((name) => name.endsWith(ending));
}

function ianaNameOf(timeZone: string): string | undefined {
  try {
    return new Intl.DateTimeFormat('en-US', { timeZone }).resolvedOptions().timeZone;
  } catch {
    return undefined;
  }
}
