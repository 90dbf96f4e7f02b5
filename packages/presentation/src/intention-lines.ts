// A bulletin's schedule is text that staff may edit, so an intention is known by how its line begins.
import type { Language } from '@parish/liturgy/vocabulary';

const labels = { en: 'Intention', es: 'Intención' } satisfies Record<Language, string>;

const labelled = /^\s*(intentions?|intenci[oó]n(es)?)\s*:/i;

export function intentionLine(text: string, language: Language): string {
  return `${labels[language]}: ${text}`;
}

export function withoutIntentionLines(text: string): string {
  return text
    .split('\n')
    .filter((line) => !labelled.test(line))
    .join('\n');
}
