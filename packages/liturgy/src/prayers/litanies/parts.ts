/** A stanza in which each invocation is followed by the same response. */
export function answered(response: string, invocations: string[]): string {
  return invocations.map((invocation) => `${invocation}, R. ${response}.`).join('\n');
}

export const kyrie = {
  en: [
    'Lord, have mercy. R. Lord, have mercy.',
    'Christ, have mercy. R. Christ, have mercy.',
    'Lord, have mercy. R. Lord, have mercy.',
  ].join('\n'),
  es: [
    'Señor, ten piedad. R. Señor, ten piedad.',
    'Cristo, ten piedad. R. Cristo, ten piedad.',
    'Señor, ten piedad. R. Señor, ten piedad.',
  ].join('\n'),
  la: [
    'Kýrie, eléison. R. Kýrie, eléison.',
    'Christe, eléison. R. Christe, eléison.',
    'Kýrie, eléison. R. Kýrie, eléison.',
  ].join('\n'),
};

export const christHearUs = {
  en: 'Christ, hear us. R. Christ, graciously hear us.',
  es: 'Cristo, óyenos. R. Cristo, óyenos.\nCristo, escúchanos. R. Cristo, escúchanos.',
  la: 'Christe, audi nos. R. Christe, exáudi nos.',
};

export const trinity = {
  en: answered('have mercy on us', [
    'God the Father of heaven',
    'God the Son, Redeemer of the world',
    'God the Holy Spirit',
    'Holy Trinity, one God',
  ]),
  es: answered('ten piedad de nosotros', [
    'Dios, Padre celestial',
    'Dios Hijo, Redentor del mundo',
    'Dios Espíritu Santo',
    'Santísima Trinidad, un solo Dios',
  ]),
  la: answered('miserére nobis', [
    'Pater de cælis, Deus',
    'Fili, Redémptor mundi, Deus',
    'Spíritus Sancte, Deus',
    'Sancta Trínitas, unus Deus',
  ]),
};

export const lamb = {
  en: 'Lamb of God, who takest away the sins of the world',
  es: 'Cordero de Dios, que quitas los pecados del mundo',
  la: 'Agnus Dei, qui tollis peccáta mundi',
};

/** A stanza in which one invocation is repeated, with a new response each time. */
export function repeated(invocation: string, responses: string[]): string {
  return responses.map((response) => answered(response, [invocation])).join('\n');
}

export const lambOfGod = {
  en: repeated(lamb.en, ['spare us, O Lord', 'graciously hear us, O Lord', 'have mercy on us']),
  es: repeated(lamb.es, ['perdónanos, Señor', 'escúchanos, Señor', 'ten piedad de nosotros']),
  la: repeated(lamb.la, ['parce nobis, Dómine', 'exáudi nos, Dómine', 'miserére nobis']),
};
