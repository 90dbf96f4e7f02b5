import { Refusal } from '../refusal';

/** Bytes that are not UTF-8 are refused with `complaint`: a guess would garble accents unseen. */
export function decodeText(bytes: Uint8Array, complaint: string): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new Refusal('bad_input', complaint);
  }
}
