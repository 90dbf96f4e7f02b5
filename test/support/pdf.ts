// Writes small PDFs. Sizes are in points, from the bottom left corner of a page.
import { createHash } from 'node:crypto';

interface PdfPage {
  /** One line, at the top left. */
  text?: string;
  /** The page's own drawing commands, in place of `text`. */
  content?: string;
  size?: [number, number];
  rotate?: number;
  /** The dictionary of the font /F. */
  font?: string;
  /** The image /I: the entries of its dictionary, and its data. */
  image?: { entries: string; data: Uint8Array };
}

/** A font that the file names and does not hold. */
export const namedFont = (name: string) =>
  `<< /Type /Font /Subtype /Type1 /BaseFont /${name} /Encoding /WinAnsiEncoding >>`;

/** With the password '', the file opens for anyone and is locked only against editing. */
export function pdf(pages: PdfPage[], { password }: { password?: string } = {}) {
  const objects = ['<< /Type /Catalog /Pages 2 0 R >>', ''];
  const add = (object: string) => `${objects.push(object)} 0 R`;

  const kids = pages.map((page) => add(pageObject(page, add)));
  objects[1] = `<< /Type /Pages /Kids [${kids.join(' ')}] /Count ${kids.length} >>`;
  const lock =
    password === undefined ? '' : `/Encrypt ${add(lockObject(password))} /ID [<00> <00>]`;

  let file = '%PDF-1.7\n';
  let table = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;

  for (const [index, object] of objects.entries()) {
    table += `${String(file.length).padStart(10, '0')} 00000 n \n`;
    file += `${index + 1} 0 obj\n${object}\nendobj\n`;
  }

  const trailer = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R ${lock} >>`;
  return Buffer.from(`${file}${table}${trailer}\nstartxref\n${file.length}\n%%EOF\n`, 'latin1');
}

function pageObject(page: PdfPage, add: (object: string) => string): string {
  const { text = 'Fish fry', size = [612, 792], rotate = 0, font = namedFont('Helvetica') } = page;
  const { image, content = `BT /F 36 Tf 36 ${size[1] - 72} Td (${text}) Tj ET` } = page;
  const images = image ? `/I ${add(stream(`/Subtype /Image ${image.entries}`, image.data))}` : '';

  return `<< /Type /Page /Parent 2 0 R /MediaBox [0 0 ${size.join(' ')}] /Rotate ${rotate}
    /Resources << /Font << /F ${add(font)} >> /XObject << ${images} >> >>
    /Contents ${add(stream('', Buffer.from(content, 'latin1')))} >>`;
}

function stream(entries: string, data: Uint8Array): string {
  const bytes = Buffer.from(data).toString('latin1');

  return `<< ${entries} /Length ${bytes.length} >>\nstream\n${bytes}\nendstream`;
}

/** A reader checks the password against /U. The Identity filter leaves the content as it is. */
function lockObject(password: string): string {
  const salt = Buffer.alloc(8);
  const hash = createHash('sha256').update(password).update(salt).digest('hex');
  const zeros = (bytes: number) => '00'.repeat(bytes);

  return `<< /Filter /Standard /V 5 /R 5 /Length 256 /P -3904 /StmF /Identity /StrF /Identity
    /U <${hash}${zeros(16)}> /UE <${zeros(32)}> /O <${zeros(48)}> /OE <${zeros(32)}>
    /Perms <${zeros(16)}> >>`;
}
