import { expect, test } from 'vitest';
import { keepInFrame, layOut, zoomAbout } from './zoom';

const layout = layOut({ width: 2000, height: 3000 }, { width: 400, height: 700 });
const whole = { scale: 1, x: 0, y: 0 };
const centre = { x: 0, y: 0 };

test('a page fits whole on a phone that is on its side', () => {
  const { fitted } = layOut({ width: 2000, height: 3000 }, { width: 700, height: 300 });

  expect(fitted).toEqual({ width: 200, height: 300 });
});

test('what is under the fingers stays there', () => {
  expect(zoomAbout(layout, whole, 3, { x: 100, y: -50 })).toEqual({ scale: 3, x: -200, y: 100 });
});

test('zooming in stops at one point a pixel', () => {
  expect(zoomAbout(layout, whole, 20, centre).scale).toBe(5);
});

test('zooming out ends with the whole page in the centre', () => {
  expect(zoomAbout(layout, { scale: 3, x: 300, y: 200 }, 0.1, centre)).toEqual(whole);
});

test('a page cannot be dragged past its edges', () => {
  expect(keepInFrame(layout, { scale: 2, x: 900, y: -900 })).toEqual({ scale: 2, x: 200, y: -250 });
});
