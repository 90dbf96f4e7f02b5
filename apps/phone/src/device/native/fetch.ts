/** Expo's fetch fails with a plain Error, but ky retries only the TypeError of the standard. */
export const nativeFetch: typeof fetch = async (input, init) => {
  try {
    return await fetch(input, init);
  } catch (error) {
    const signal = init?.signal ?? (input instanceof Request ? input.signal : undefined);
    if (signal?.aborted) throw error;

    throw new TypeError('Network request failed', { cause: error });
  }
};
