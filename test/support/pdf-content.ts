// Drawing commands for a page of `pdf`. Places are in points, from the bottom left corner.
import sharp from 'sharp';

export function linesAt(x: number, y: number, lines: string[], size = 11): string {
  const shown = lines.map((line) => `(${line}) Tj T*`).join(' ');

  return `BT /F ${size} Tf ${size * 1.25} TL ${x} ${y} Td ${shown} ET\n`;
}

/** Draws the page's `image`. */
export function imageAt(x: number, y: number, width: number, height: number): string {
  return `q ${width} 0 0 ${height} ${x} ${y} cm /I Do Q\n`;
}

/** A colour JPEG as a page's `image`. */
export async function jpegImage(data: Buffer) {
  const { width, height } = await sharp(data).metadata();
  const format = '/ColorSpace /DeviceRGB /BitsPerComponent 8 /Filter /DCTDecode';

  return { entries: `/Width ${width} /Height ${height} ${format}`, data };
}
