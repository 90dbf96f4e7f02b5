import { common } from './common';
import { errors } from './errors';
import { events } from './events';
import { favorites } from './favorites';
import { home } from './home';
import { liturgy } from './liturgy';
import { parishes } from './parishes';
import { readings } from './readings';
import { tabs } from './tabs';
import { welcome } from './welcome';

export const en = {
  common,
  errors,
  events,
  favorites,
  home,
  liturgy,
  parishes,
  readings,
  tabs,
  welcome,
};
