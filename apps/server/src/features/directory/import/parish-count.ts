import { Refusal } from '../../../refusal';

// An import keeps about 1,200 bytes for each parish, stored or new, until it ends.
const bytesPerParish = 1_500;
const bytesForOtherWork = 160 * 1024 * 1024;

/** Refuses an import before its parishes fill a heap of this size, which would end the process. */
export function checkParishCount(count: number, heapBytes: number): void {
  if (count * bytesPerParish + bytesForOtherWork <= heapBytes) return;

  throw new Refusal(
    'too_large',
    'The directory has more parishes than this server has the memory to import. Ask its operator.',
  );
}
