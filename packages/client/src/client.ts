import { calendarRequests } from './calendar';
import { eventRequests } from './events';
import { parishRequests } from './parishes';
import { readingRequests } from './readings';
import { createSend, type Connection } from './send';

/** Every method resolves to the checked reply, or throws `ApiError` or `UnreachableError`. */
export function createClient(connection: Connection) {
  const send = createSend(connection);

  return {
    ...calendarRequests(send),
    ...eventRequests(send),
    ...parishRequests(send),
    ...readingRequests(send),
  };
}

export type Client = ReturnType<typeof createClient>;
