import { LRUCache } from 'lru-cache';
import { forHalfAMinute } from '../../cache-life';
import type { Context } from '../../context';
import { getVariant } from './variants';

/** A whole parish opens the same cover at once, and a picture never changes under its id. */
export function createVariantCache(context: Context) {
  const variants = new LRUCache<string, Uint8Array>({
    max: 1_000,
    maxSize: 16 * 1024 * 1024,
    sizeCalculation: (variant, key) => variant.length + key.length,
    ...forHalfAMinute(context.clock),
  });

  async function get(imageId: string, pixels: number): Promise<Uint8Array> {
    const key = `${imageId} ${pixels}`;
    const kept = variants.get(key);
    if (kept) return kept;

    const variant = await getVariant(context, imageId, pixels);
    variants.set(key, variant);
    return variant;
  }

  return { get };
}
