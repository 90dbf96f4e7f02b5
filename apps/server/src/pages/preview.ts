import { html, type SafeHtml } from './html';

/** What a messaging app shows for a link to the page. Its addresses are absolute. */
export interface Preview {
  url: string;
  description: string;
  image?: { url: string; alt: string };
}

export function previewTags(title: string, { url, description, image }: Preview): SafeHtml {
  const imageTags =
    image &&
    html`<meta property="og:image" content="${image.url}" />
      <meta property="og:image:alt" content="${image.alt}" />`;

  return html`<link rel="canonical" href="${url}" />
    <meta name="description" content="${description}" />
    <meta property="og:type" content="website" />
    <meta property="og:url" content="${url}" />
    <meta property="og:title" content="${title}" />
    <meta property="og:description" content="${description}" />
    <meta name="twitter:card" content="${image ? 'summary_large_image' : 'summary'}" />
    ${imageTags}`;
}
