import type { Language } from '../../vocabulary';

/**
 * A mystery or a station. With a citation, its text is from the readings' public-domain Bibles,
 * adapted to stand alone. Without one, it is model-written.
 */
export interface Meditation extends Record<Language, { title: string; text: string }> {
  citation?: string;
  artworkId?: string;
}
