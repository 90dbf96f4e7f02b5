/** The aspect ratio to which the app, the public page and the office crop a parish's photograph. */
export const parishPhotoShape = 16 / 9;
