import type { Context } from '@parish/server/context';
import { storeImage } from '@parish/server/features/library/images/store-image';
import sharp from 'sharp';

const drawing = `<svg xmlns="http://www.w3.org/2000/svg" width="1275" height="1650" viewBox="0 0 850 1100">
  <rect width="850" height="1100" fill="#1f4e5f" />
  <ellipse cx="425" cy="660" rx="310" ry="85" fill="#fdfaf2" />
  <g fill="#e3a857" stroke="#b9772b" stroke-width="8">
    <ellipse cx="425" cy="630" rx="220" ry="62" />
    <ellipse cx="425" cy="585" rx="215" ry="62" />
    <ellipse cx="425" cy="540" rx="220" ry="62" />
    <ellipse cx="425" cy="495" rx="210" ry="62" />
  </g>
  <rect x="385" y="462" width="80" height="44" rx="8" fill="#fff0a8" />
  <g fill="#fdfaf2" font-family="Georgia, serif" text-anchor="middle">
    <text x="425" y="190" font-size="110" font-weight="bold">Pancake</text>
    <text x="425" y="310" font-size="110" font-weight="bold">Breakfast</text>
    <text x="425" y="860" font-size="40">First Sundays, after morning Mass</text>
    <text x="425" y="925" font-size="32">Parish hall · Adults $6 · Children free</text>
    <text x="425" y="1040" font-size="12">Proceeds go to the youth pilgrimage. Ask at the counter for gluten-free.</text>
  </g>
</svg>`;

/** Resolves to the picture's id. */
export async function storeSampleFlyer(context: Context, parishId: string): Promise<string> {
  const png = await sharp(Buffer.from(drawing)).png().toBuffer();

  return (await storeImage(context, parishId, png)).id;
}
