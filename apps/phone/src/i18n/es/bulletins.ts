import type { Catalogue } from '../en';

export const bulletins: Catalogue['bulletins'] = {
  title: 'Boletines',
  readerTitle: 'Boletín',
  news: 'Noticias parroquiales',
  invitation: 'La edición de esta semana y las anteriores',
  none: 'Aún no se ha publicado ningún boletín.',
  withdrawn: 'Este boletín no está disponible. Puede que la parroquia lo haya retirado.',
  allEditions: 'Todas las ediciones',
  allEditionsOf: 'Todas las ediciones de {{parish}}',
  savedOffline: 'Disponible sin conexión',
  photo: 'Foto',
  printedPage: 'Una imagen de la página impresa',
  seePages: 'Ver las páginas impresas',
  seeThisPage: 'Ver esta página tal como se imprimió',
  share: 'Compartir',
};
