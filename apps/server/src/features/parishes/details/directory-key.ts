import { phraseOf, plainWords, withoutFillers } from '../../../text/search-words';

export interface Address {
  name: string;
  street?: string | undefined;
  city?: string | undefined;
  region?: string | undefined;
  postalCode?: string | undefined;
}

const streetAbbreviations = new Map([
  ['street', 'st'],
  ['saint', 'st'],
  ['avenue', 'ave'],
  ['road', 'rd'],
  ['drive', 'dr'],
  ['lane', 'ln'],
  ['boulevard', 'blvd'],
  ['highway', 'hwy'],
  ['north', 'n'],
  ['south', 's'],
  ['east', 'e'],
  ['west', 'w'],
]);

/** A parish's name, street and ZIP, however spelled. City and state stand in for a missing ZIP. */
export function directoryKeyOf(address: Address): string {
  const { name, street = '', city = '', region = '', postalCode } = address;

  return [
    phraseOf(withoutFillers(plainWords(name))),
    plainWords(street)
      .map((word) => streetAbbreviations.get(word) ?? word)
      .join(' '),
    postalCode ? postalCode.slice(0, 5) : phraseOf(plainWords(`${city} ${region}`)),
  ].join('|');
}
