/** The picker is closed without a choice, until it is given a photo. */
export function createStandInPhotos() {
  let photo: Uint8Array<ArrayBuffer> | undefined;

  return {
    answerWith(next: Uint8Array<ArrayBuffer>) {
      photo = next;
    },

    pick: () => Promise.resolve(photo),
  };
}

/** A picture counts as kept only once the server has really sent it. */
export function createStandInPictureCache(download: typeof fetch) {
  const kept = new Set<string>();

  async function keep(url: string) {
    const response = await download(new Request(url)).catch(() => undefined);
    const bytes = await response?.arrayBuffer().catch(() => undefined);
    if (response?.ok && bytes) kept.add(url);

    return kept.has(url);
  }

  return { kept, keep };
}
