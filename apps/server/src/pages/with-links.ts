import { findLinks } from '@parish/presentation/find-links';
import { html, type SafeHtml } from './html';

/** Web addresses, emails and phone numbers become links, whose words are the address itself. */
export function withLinks(words: string): SafeHtml {
  return html`${findLinks(words).map(markupOf)}`;
}

function markupOf({ text, url }: { text: string; url?: string }) {
  return url ? html`<a href="${url}">${text}</a>` : text;
}
