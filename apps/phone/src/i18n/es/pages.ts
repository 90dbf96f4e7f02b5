import type { Catalogue } from '../en';

export const pages: Catalogue['pages'] = {
  position: 'Página {{page}} de {{total}}',
  enlarge: 'Toque para ampliar',
  previous: 'Página anterior',
  next: 'Página siguiente',
  zoomIn: 'Acercar',
  zoomOut: 'Alejar',
};
