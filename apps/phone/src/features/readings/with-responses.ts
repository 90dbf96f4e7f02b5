import type { Passage } from '@parish/contract';
import { stanzasOf } from '../reading-tools/stanzas';

/** A passage as it is heard at Mass, with any response first and again after each stanza. */
export function withResponses({ text, response }: Passage, responseMark?: string): string | null {
  if (!text || !response?.text) return text;

  const refrain = responseMark ? `${responseMark} ${response.text}` : response.text;

  return [refrain, ...stanzasOf(text).flatMap((stanza) => [stanza, refrain])].join('\n\n');
}
