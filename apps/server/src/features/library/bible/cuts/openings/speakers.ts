import type { Cut } from '../cut';

/** Makes openings that put these words, in English and in Spanish, before a verse's cut. */
function introducedBy(english: string, spanish: string) {
  return (en: Cut, es: Cut) => ({ en: `[${english}]${en}`, es: `[${spanish}]${es}` });
}

export const theLordSays = introducedBy('Thus says the LORD: “', 'Así dice el Señor: “');

// Our Bibles print Moses' sermons without quotation marks, and keep those for what he quotes.
export const mosesToPeople = introducedBy('Moses said to the people: ', 'Moisés dijo al pueblo: ');

export const jesusSaid = introducedBy('Jesus said: “', 'Jesús dijo: “');

export const jesusToDisciples = introducedBy(
  'Jesus said to his disciples: “',
  'Jesús dijo a sus discípulos: “',
);

export const jesusToApostles = introducedBy(
  'Jesus said to his apostles: “',
  'Jesús dijo a sus apóstoles: “',
);

export const jesusToCrowds = introducedBy(
  'Jesus said to the crowds: “',
  'Jesús dijo a la multitud: “',
);

export const jesusToChiefPriests = introducedBy(
  'Jesus said to the chief priests and the elders: “',
  'Jesús dijo a los jefes de los sacerdotes y a los ancianos: “',
);

export const jesusToNicodemus = introducedBy(
  'Jesus said to Nicodemus: “',
  'Jesús dijo a Nicodemo: “',
);

export const jesusToJews = introducedBy('Jesus said to the Jews: “', 'Jesús dijo a los judíos: “');

export const jesusPrayed = introducedBy(
  'Jesus looked up to heaven and prayed: “',
  'Jesús levantó los ojos al cielo y oró: “',
);

export const paulInSynagogue = introducedBy(
  'Paul said in the synagogue: “',
  'Pablo dijo en la sinagoga: “',
);
