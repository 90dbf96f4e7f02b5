// Carriers bill by the segment. One holds 160 characters of the GSM-7 alphabet, but only 70 once
// the text has any character outside it.
import { SegmentedMessage } from 'sms-segments-calculator';

// Not Twilio's own "smart encoding", which turns 1½ into 11/2 and keeps a non-breaking hyphen.
const plainForms: [RegExp, string][] = [
  // Invisible marks that come along with pasted text.
  [/[\u00AD\u200B\u200E\u202A\u202C\u202D\u2060\uFEFF]/g, ''],
  [/\r\n?|[\v\u2028\u2029]/g, '\n'],
  [/[\t\p{Space_Separator}]/gu, ' '],
  [/[‘’‚‛ʼ′´`]/g, "'"],
  [/[“”„‟«»″]/g, '"'],
  [/[‐‑‒–−•·]/g, '-'],
  // Without spaces, these two would join the next word to a link.
  [/ ?[—―] ?/g, ' - '],
  [/…(?=[\p{L}\d])/gu, '... '],
  [/…/g, '...'],
];

/** Swaps punctuation and spaces that GSM-7 lacks for their plain forms. It changes no word. */
export function withPlainPunctuation(text: string): string {
  let plain = text.normalize('NFC');
  for (const [pattern, form] of plainForms) plain = plain.replace(pattern, form);

  return plain;
}

/** Also drops the accents that GSM-7 lacks. Not for what staff write: "papá" is not "papa". */
export function inGsmAlphabet(text: string): string {
  let plain = withPlainPunctuation(text);

  for (const character of smsCost(plain).costlyCharacters) {
    const bare = character.normalize('NFD').replace(/\p{M}/gu, '');
    if (/^[a-z]$/i.test(bare)) plain = plain.replaceAll(character, bare);
  }
  return plain;
}

/** `costlyCharacters` are those outside GSM-7. */
export function smsCost(text: string) {
  const message = new SegmentedMessage(text);

  return {
    segments: message.segmentsCount,
    costlyCharacters: [...new Set(message.getNonGsmCharacters())],
  };
}
