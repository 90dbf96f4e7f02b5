import { findLinks } from '@parish/contract/find-links';
import { LRUCache } from 'lru-cache';
import { html, type SafeHtml } from '../../pages/html';

// Searching for links is slow, and a whole parish reads the same paragraphs.
const linked = new LRUCache<string, SafeHtml>({
  max: 20_000,
  maxSize: 4_000_000,
  sizeCalculation: (_markup, words) => words.length + 1,
  memoMethod: (words) => html`${findLinks(words).map(markupOf)}`,
});

/** Web addresses, emails and phone numbers become links, whose words are the address itself. */
export function withLinks(words: string): SafeHtml {
  return linked.memo(words);
}

function markupOf({ text, url }: { text: string; url?: string }) {
  return url ? html`<a href="${url}">${text}</a>` : text;
}
