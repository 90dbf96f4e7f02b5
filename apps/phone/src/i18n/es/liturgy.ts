import type { Catalogue } from '../en';

export const liturgy: Catalogue['liturgy'] = {
  calendarTitle: 'Calendario litúrgico',
  calendarUnavailable:
    'No se pudieron cargar las fiestas y los colores de este mes. Inténtelo más tarde.',
  search: {
    label: 'Buscar un santo o una fiesta',
    hint: 'San José, Pascua, Guadalupe…',
    moved: 'Se traslada de su fecha habitual, el {{date}}.',
    displaced: 'El {{date}} cede su lugar a «{{title}}».',
    more: 'Hay más resultados. Agregue una palabra para precisar la búsqueda.',
    nothingFound:
      'No se encontró nada. Pruebe con otro nombre. El calendario va de {{first}} a {{last}}, y no todos los santos tienen un día en él.',
  },
  easterVigil: 'La Vigilia Pascual comienza al caer la noche.',
  season: {
    advent: 'Adviento',
    christmas: 'Tiempo de Navidad',
    lent: 'Cuaresma',
    triduum: 'Triduo Pascual',
    easter: 'Tiempo de Pascua',
    ordinary: 'Tiempo Ordinario',
  },
  colour: {
    white: 'Blanco',
    red: 'Rojo',
    green: 'Verde',
    violet: 'Morado',
    rose: 'Rosa',
    black: 'Negro',
    gold: 'Dorado',
  },
  rank: {
    principalDay: 'Día principal',
    solemnity: 'Solemnidad',
    sunday: 'Domingo',
    feast: 'Fiesta',
    memorial: 'Memoria',
    optionalMemorial: 'Memoria libre',
    optionalMass: 'Misa opcional',
    commemoration: 'Conmemoración',
    weekday: 'Feria',
  },
  observance: {
    holyDay: 'Día de precepto',
    fastAndAbstinence: 'Día de ayuno y abstinencia',
    abstinence: 'Día de abstinencia de carne',
  },
  vigilOfSunday: 'Vigilia — ver el domingo',
  vigilOf: 'Vigilia — ver {{title}}',
};
