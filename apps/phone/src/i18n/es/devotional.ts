import type { Catalogue } from '../en';

export const devotional: Catalogue['devotional'] = {
  title: 'Meditación',
  daily: 'Meditación diaria',
  invitation: 'Un momento con la Palabra',
  onlyInEnglish: 'La meditación de este día solo está en inglés.',
  readings: 'Lecturas de este día',
};
