import { Autolinker } from 'autolinker';

interface Span {
  text: string;
  url?: string;
}

const openable = /^(https?|mailto|tel):/i;

/** Cuts a text into spans. Those that are web addresses, emails or phone numbers have a URL. */
export function findLinks(text: string): Span[] {
  // Autolinker reads HTML, and would skip <office@example.org> as a tag.
  const matches = Autolinker.parse(text.replace(/[<>]/g, ' '));
  const spans: Span[] = [];
  let end = 0;

  for (const match of matches) {
    const url = match.getAnchorHref();
    const start = match.getOffset();
    const isInsideLastLink = start < end;
    if (isInsideLastLink || !openable.test(url)) continue;

    spans.push({ text: text.slice(end, start) });
    end = start + match.getMatchedText().length;
    spans.push({ text: text.slice(start, end), url });
  }

  return [...spans, { text: text.slice(end) }];
}
