export const pages = {
  position: 'Page {{page}} of {{total}}',
  enlarge: 'Tap to enlarge',
  previous: 'Previous page',
  next: 'Next page',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
};
