import type { Catalogue } from '../en';

export const flyers: Catalogue['flyers'] = {
  title: 'Volante',
  add: 'Agregar una foto como volante',
  remove: 'Quitar el volante',
};
