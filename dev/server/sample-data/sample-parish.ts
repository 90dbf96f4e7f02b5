import type { ChurchDetails, StandingNote } from '@parish/contract';
import type { NewParish } from '@parish/server/features/parishes/details/create-parish';
import type { SampleEvent } from './times';

/** Its town is real. Its name and street are invented, so that nobody goes to an invented Mass. */
export interface SampleParish extends NewParish {
  events: SampleEvent[];
  standingNotes?: StandingNote[];
  otherChurches?: (ChurchDetails & { events: SampleEvent[] })[];
}
