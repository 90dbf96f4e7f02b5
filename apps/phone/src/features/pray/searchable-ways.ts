import { novenas } from '@parish/liturgy/novenas';
import type { Language } from '@parish/liturgy/vocabulary';
import type { Href } from 'expo-router';
import type { TFunction } from 'i18next';
import type { IconName } from '../../ui/icon';

export interface Way {
  id: string;
  href: Href;
  icon: IconName;
  title: string;
  detail: string;
  /** What else people search for it by, in any language. */
  otherNames: string[];
}

/** The ways to pray that have screens of their own, in the shape that the prayers' search reads. */
export function searchableWays(t: TFunction, language: Language) {
  const ways: Way[] = [
    {
      id: 'guided-rosary',
      href: '/rosary',
      icon: 'rose-outline',
      title: t('guided.titles.rosary'),
      detail: t('guided.withBeads'),
      otherNames: [
        'Rosary',
        'Rosario',
        'Joyful, Luminous, Sorrowful and Glorious Mysteries',
        'Misterios gozosos, luminosos, dolorosos y gloriosos',
      ],
    },
    {
      id: 'guided-chaplet',
      href: '/divine-mercy',
      icon: 'heart-outline',
      title: t('guided.titles.chaplet'),
      detail: t('guided.withBeads'),
      otherNames: ['Chaplet of Divine Mercy', 'Coronilla de la Divina Misericordia'],
    },
    {
      id: 'guided-stations',
      href: '/stations',
      icon: 'footsteps-outline',
      title: t('guided.titles.stations'),
      detail: t('guided.byStations'),
      otherNames: ['Stations of the Cross', 'Way of the Cross', 'Vía Crucis', 'Estaciones'],
    },
    {
      id: 'going-to-confession',
      href: '/confession',
      icon: 'key-outline',
      title: t('confession.heading'),
      detail: t('confession.stepsDetail'),
      otherNames: ['Confession', 'Confesión', 'Examination of conscience', 'Examen de conciencia'],
    },
    ...novenas.map((novena): Way => ({
      id: `novena-${novena.id}`,
      href: `/novenas/${novena.id}`,
      icon: 'flame-outline',
      title: t('novenas.named', { title: novena[language].title }),
      detail: t('novenas.nineDays'),
      otherNames: [`Novena ${novena.en.title}`, `Novena ${novena.es.title}`],
    })),
  ];

  return ways.map((way) => ({ ...way, text: '', occasions: [] }));
}
