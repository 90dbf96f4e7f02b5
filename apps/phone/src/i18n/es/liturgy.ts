import type { Catalogue } from '../en';

export const liturgy: Catalogue['liturgy'] = {
  calendarTitle: 'Calendario litúrgico',
  calendarUnavailable:
    'No se pudieron cargar las fiestas y los colores de este mes. Inténtelo más tarde.',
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
