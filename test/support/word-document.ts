// Builds .docx files from the markup that Word itself writes.
import { strToU8, zipSync } from 'fflate';

const relationshipTypes = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
const namespaces = `xmlns:w="http://schemas.openxmlformats.org/wordprocessingml/2006/main" xmlns:r="${relationshipTypes}"`;

interface Related {
  id: string;
  type: string;
  target: string;
  /** Without it, the target is outside the file. */
  content?: Uint8Array;
}

export function run(text: string, properties = '') {
  const escaped = text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('>', '&gt;');
  const stretches = escaped.split('\t').map((words) => `<w:t xml:space="preserve">${words}</w:t>`);

  return `<w:r><w:rPr>${properties}</w:rPr>${stretches.join('<w:tab/>')}</w:r>`;
}

export const paragraphOf = (content: string, properties = '') =>
  `<w:p><w:pPr>${properties}</w:pPr>${content}</w:p>`;

export const paragraph = (text: string) => paragraphOf(run(text));

export const bold = (text: string) => paragraphOf(run(text, '<w:b/>'));

export const listItem = (text: string) =>
  paragraphOf(run(text), '<w:numPr><w:ilvl w:val="0"/><w:numId w:val="1"/></w:numPr>');

/** These begin a cell's content. */
export const spanning = (columns: number) => `<w:tcPr><w:gridSpan w:val="${columns}"/></w:tcPr>`;
export const mergedWithAbove = '<w:tcPr><w:vMerge/></w:tcPr>';

/** Ends a section. Each of its headers and footers has its type for an id. */
export function section(margins: Related[], properties = '') {
  const references = margins.map(
    ({ id, type }) => `<w:${type}Reference w:type="${id}" r:id="${id}"/>`,
  );

  return paragraphOf('', `<w:sectPr>${references.join('')}${properties}</w:sectPr>`);
}

export function table(rows: string[][]) {
  const cellsOf = (cells: string[]) => cells.map((cell) => `<w:tc>${cell}</w:tc>`).join('');

  return `<w:tbl>${rows.map((cells) => `<w:tr>${cellsOf(cells)}</w:tr>`).join('')}</w:tbl>`;
}

export function textBox(content: string) {
  const inside = `<w:txbxContent>${content}</w:txbxContent>`;

  return paragraphOf(`<w:r><mc:AlternateContent>
    <mc:Choice Requires="wps"><w:drawing><wp:anchor><wps:txbx>${inside}</wps:txbx></wp:anchor></w:drawing></mc:Choice>
    <mc:Fallback><w:pict><v:shape><v:textbox>${inside}</v:textbox></v:shape></w:pict></mc:Fallback>
  </mc:AlternateContent></w:r>`);
}

export const picture = (name: string, altText = '') =>
  paragraphOf(`<w:r><w:drawing><wp:inline>
    <wp:docPr id="1" descr="${altText}"/><a:graphic><a:blip r:embed="${name}"/></a:graphic>
  </wp:inline></w:drawing></w:r>`);

export function media(name: string, content: Uint8Array): Related {
  return { id: name, type: 'image', target: `media/${name}`, content };
}

export function part(type: string, root: string, markup: string, id = type): Related {
  return { id, type, target: `${id}.xml`, content: xml(root, markup) };
}

export function wordDocument(body: string[], related: Related[] = []) {
  const content = xml('w:document', `<w:body>${body.join('')}</w:body>`);
  const files: Record<string, Uint8Array> = {
    '_rels/.rels': relationships([
      { id: 'main', type: 'officeDocument', target: 'word/document.xml', content },
    ]),
    'word/document.xml': content,
    'word/_rels/document.xml.rels': relationships(related),
  };

  for (const each of related) {
    if (each.content) files[`word/${each.target}`] = each.content;
  }
  return Buffer.from(zipSync(files));
}

function relationships(related: Related[]) {
  const entries = related.map(
    ({ id, type, target, content }) =>
      `<Relationship Id="${id}" Type="${relationshipTypes}/${type}" Target="${target}" TargetMode="${content ? 'Internal' : 'External'}"/>`,
  );

  return xml('Relationships', entries.join(''));
}

function xml(root: string, markup: string) {
  return strToU8(
    `<?xml version="1.0" encoding="UTF-8"?><${root} ${namespaces}>${markup}</${root}>`,
  );
}
