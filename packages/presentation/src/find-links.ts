import { Autolinker, type Match } from 'autolinker';

interface Span {
  text: string;
  url?: string;
}

const openable = /^(https?|mailto|tel):/i;

// Hundreds of ordinary words, such as "it", "in" and "family", can end a web address too.
const usualEnding = /\.(com|org|net|edu|gov)(\.[a-z]{2})?$/i;
const otherEnding = /\.(church|info|app|io|co|tv|fm|us|ca|mx|uk|ie|va)$/;
const endingWithPath = /^[^/]+\.[a-z]+\/./;
const sentenceAfterAddress = /(\.(?:com|org|net|edu|gov))\.(?=[A-Z][a-z])/g;

/** Cuts a text into spans. Those that are web addresses, emails or phone numbers have a URL. */
export function findLinks(text: string): Span[] {
  // Autolinker reads HTML, and would skip <office@example.org> as a tag.
  const searched = text.replace(/[<>]/g, ' ').replace(sentenceAfterAddress, '$1 ');
  const matches = Autolinker.parse(searched).filter((match) => !isMissingSpace(match));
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

/** Whether what looks like a web address is only two sentences run together: "Thanks to all.It was". */
function isMissingSpace(match: Match): boolean {
  if (match.type !== 'url' || match.getUrlMatchType() === 'scheme') return false;

  const signsOfAddress = [/^www\./i, usualEnding, otherEnding, endingWithPath];
  return !signsOfAddress.some((sign) => sign.test(match.getMatchedText()));
}
