import { bulletins } from './bulletins';
import { channels } from './channels';
import { claims } from './claims';
import { common } from './common';
import { confession } from './confession';
import { devotional } from './devotional';
import { errors } from './errors';
import { events } from './events';
import { favorites } from './favorites';
import { flyers } from './flyers';
import { groups } from './groups';
import { guided } from './guided';
import { home } from './home';
import { liturgy } from './liturgy';
import { later, messageDrafts } from './message-drafts';
import { messages } from './messages';
import { nearby } from './nearby';
import { novenas } from './novenas';
import { pages } from './pages';
import { parishes } from './parishes';
import { prayers } from './prayers';
import { profile } from './profile';
import { readings } from './readings';
import { reminders } from './reminders';
import { signIn } from './sign-in';
import { staff } from './staff';
import { staffBulletins } from './staff-bulletins';
import { staffChecks } from './staff-checks';
import { staffDays } from './staff-days';
import { staffEvents } from './staff-events';
import { staffGroups } from './staff-groups';
import { staffMessages } from './staff-messages';
import { staffReports } from './staff-reports';
import { tabs } from './tabs';
import { times } from './times';
import { welcome } from './welcome';

export const en = {
  bulletins,
  channels,
  claims,
  common,
  confession,
  devotional,
  errors,
  events,
  favorites,
  flyers,
  groups,
  guided,
  home,
  liturgy,
  messages,
  nearby,
  novenas,
  pages,
  parishes,
  prayers,
  profile,
  readings,
  reminders,
  signIn,
  staff,
  staffBulletins,
  staffChecks,
  staffDays,
  staffEvents,
  staffGroups,
  staffMessages,
  messageDrafts,
  later,
  staffReports,
  tabs,
  times,
  welcome,
};

/** The keys that every language must have. */
export type Catalogue = typeof en;
