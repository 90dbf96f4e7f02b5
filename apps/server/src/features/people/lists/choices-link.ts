import { hashWithKey } from '../../../auth/tokens';
import type { Settings } from '../../../settings';

interface Subject {
  parishId: string;
  userId: string;
  /** The email address or number to which the link is sent. */
  address: string;
}

/** The page of one person's choices at one parish. It works while they have that address. */
export function choicesUrl(settings: Settings, subject: Subject): string {
  const { parishId, userId } = subject;

  return `${settings.PUBLIC_URL}/choices/${parishId}/${userId}/${signChoices(settings, subject)}`;
}

/** Cut to 132 bits, so that it fits in a text. */
export function signChoices({ SECRET_KEY }: Settings, { parishId, userId, address }: Subject) {
  const hash = hashWithKey(SECRET_KEY, JSON.stringify(['choices', parishId, userId, address]));

  return hash.slice(0, 22);
}
