import { channels } from './channels';
import { common } from './common';
import { errors } from './errors';
import { events } from './events';
import { favorites } from './favorites';
import { home } from './home';
import { liturgy } from './liturgy';
import { parishes } from './parishes';
import { readings } from './readings';
import { signIn } from './sign-in';
import { tabs } from './tabs';
import { welcome } from './welcome';

export const en = {
  channels,
  common,
  errors,
  events,
  favorites,
  home,
  liturgy,
  parishes,
  readings,
  signIn,
  tabs,
  welcome,
};
