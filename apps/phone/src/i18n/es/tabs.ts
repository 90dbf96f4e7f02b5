import type { Catalogue } from '../en';

export const tabs: Catalogue['tabs'] = {
  home: 'Inicio',
  readings: 'Lecturas',
  calendar: 'Calendario',
  pray: 'Orar',
  messages: 'Mensajes',
};
