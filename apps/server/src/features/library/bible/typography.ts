import type { Language } from '@parish/liturgy/vocabulary';

export function withUsualTypography(text: string, language: Language): string {
  return language === 'en' ? withDashesClosedUp(text) : withSpeechSetOff(text);
}

/** A dash between two verses has the space that joins them. */
function withDashesClosedUp(text: string): string {
  return text.replace(/ ?— ?/g, '—');
}

/**
 * Spanish puts a colon before a speech, the full stop after its closing mark, and no space inside
 * the dashes of "—dice el Señor—". Our Bible often follows English instead.
 */
function withSpeechSetOff(text: string): string {
  return text
    .replace(/\b(dijo|decía|diciendo|escrito),?(?=\n+[“‘])/g, '$1:')
    .replace(/(?<!\.)\.([”’»]+)\.?/g, '$1.')
    .replace(/(?<= )— ([^—\n]+) —/g, '—$1—');
}
