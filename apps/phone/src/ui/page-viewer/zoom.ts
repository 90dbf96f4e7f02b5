// The arithmetic of a zoomed page. Positions are in points from the centre of its frame.

export interface Size {
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

/** Where the page's centre is, and how many times it is enlarged. */
export interface Zoom extends Point {
  scale: number;
}

export interface Layout {
  frame: Size;
  /** The page before any zoom. */
  fitted: Size;
  mostScale: number;
}

/** The whole page fits its frame. It enlarges to one point a pixel, and at least threefold. */
export function layOut(picture: Size, frame: Size): Layout {
  const fit = Math.min(frame.width / picture.width, frame.height / picture.height);

  return {
    frame,
    fitted: { width: picture.width * fit, height: picture.height * fit },
    mostScale: Math.max(1 / fit, 3),
  };
}

/** How far the page can move each way before its edge would come inside the frame. */
export function slackAt({ frame, fitted }: Layout, scale: number): Point {
  'worklet';
  return {
    x: Math.max(fitted.width * scale - frame.width, 0) / 2,
    y: Math.max(fitted.height * scale - frame.height, 0) / 2,
  };
}

export function keepInFrame(layout: Layout, { scale, x, y }: Zoom): Zoom {
  'worklet';
  const slack = slackAt(layout, scale);

  return {
    scale,
    x: Math.min(Math.max(x, -slack.x), slack.x),
    y: Math.min(Math.max(y, -slack.y), slack.y),
  };
}

/** What is under `focus` stays there, as far as the page's edges allow. */
export function zoomAbout(layout: Layout, from: Zoom, factor: number, focus: Point): Zoom {
  'worklet';
  const scale = Math.min(Math.max(from.scale * factor, 1), layout.mostScale);
  const growth = scale / from.scale;

  return keepInFrame(layout, {
    scale,
    x: focus.x + (from.x - focus.x) * growth,
    y: focus.y + (from.y - focus.y) * growth,
  });
}
