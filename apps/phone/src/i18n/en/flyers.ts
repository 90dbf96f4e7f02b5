export const flyers = {
  title: 'Flyer',
  add: 'Add a photo as a flyer',
  remove: 'Remove the flyer',
};
