/** What a server needs to start, besides its database. */
export const requiredSettings = {
  PUBLIC_URL: 'http://127.0.0.1',
  SECRET_KEY: 'for tests only, and so no secret at all',
  IMAGE_STORE: '.data/test-images',
};
