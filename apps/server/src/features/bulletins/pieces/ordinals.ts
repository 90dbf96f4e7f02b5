// English and Spanish ordinals as far as the Sundays of Ordinary Time go, without their accents.
const english =
  'first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth thirteenth fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth';
const spanish =
  'primero segundo tercero cuarto quinto sexto septimo octavo noveno decimo undecimo duodecimo';
const roman = 'i ii iii iv v vi vii viii ix x';

const values = new Map([
  ...[english, spanish, roman].flatMap((series) =>
    series.split(' ').map((word, index) => [word, index + 1] as const),
  ),
  ...Object.entries({ primer: 1, tercer: 3, decimoctavo: 18 }),
  ...Object.entries({ twenty: 20, twentieth: 20, vigesimo: 20, xx: 20 }),
  ...Object.entries({ thirty: 30, thirtieth: 30, trigesimo: 30, xxx: 30 }),
]);

/** What a lower-case word adds to an ordinal: "third", "3rd", "xxiii" or "decimotercer". Else 0. */
export function ordinalValue(word: string): number {
  const [, tens = '', units = ''] = /^(decimo|vigesimo|trigesimo|x{1,3})(.+)$/.exec(word) ?? [];
  const unitsValue = values.get(units);
  const compound = unitsValue ? (values.get(tens) ?? 0) + unitsValue : 0;

  return /^\d{1,2}\p{L}{0,2}$/u.test(word) ? parseInt(word) : (values.get(word) ?? compound);
}
