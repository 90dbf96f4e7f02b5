import { expect, test } from 'vitest';
import { looksLikeHome, looksPublic } from './looks-public';

test.each([
  'Confessions',
  'Sacrament of Reconciliation (Chapel)',
  'Saturday Confessions 3:30–4:30 p.m.',
  'Confessions before the 5pm Mass',
  'Lenten Penance Service',
  'Confesiones en español',
  'Family Mass',
  'Ash Wednesday',
  '8:00 AM Daily Mass (Fr. Tom)',
  'Children’s Mass at St. Mary’s',
  'Mass: Solemnity of Mary, Mother of God',
  'Adoration of the Blessed Sacrament',
  'Misa de Nuestra Señora de Guadalupe',
  'Misa del Domingo de Ramos',
  'Misa de Todos los Santos',
  'Confesiones por la tarde',
])('“%s” looks public', (title) => {
  expect(looksPublic(title)).toBe(true);
});

test.each([
  'Confession – John Smith',
  'Confession (J.S.)',
  'Confession 555-0123',
  'Confession: 김민준',
  'Confession after Mass: April',
  'Mass and Confession for Mrs. Ruiz',
  'Confesión de Ramón',
  'Confession – St. John',
  'Visit to Mrs. Ruiz',
  'Mass for Ann Lee’s recovery',
  'Funeral Mass: John Smith',
  'Mass with Mary St. John',
  'Private Mass',
  'Adoration 2am: Rosa',
  'Misa por el padre de Ana',
  'Misa de sanación por Rosario Ramos',
  'Misa por Domingo Santos',
  'Misa por Rosario',
  'Misa de boda Ramos y Santos',
])('“%s” does not look public', (title) => {
  expect(looksPublic(title)).toBe(false);
});

test.each(['The Ruiz home', 'Mercy Hospital, room 12', '12 Elm Street', 'Casa de los Ruiz'])(
  '“%s” looks like a home',
  (location) => {
    expect(looksLikeHome(location)).toBe(true);
  },
);

test.each(['Chapel', 'St. Ann Church, 12 Elm Street, Homer, AK', null])(
  '“%s” does not look like a home',
  (location) => {
    expect(looksLikeHome(location)).toBe(false);
  },
);
