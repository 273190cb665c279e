import * as fc from 'fast-check';

import { PageFrame } from './page-frame';
import { canvasToShown, constrained, visibleRegion, WHOLE_PAGE, zoomed } from './view';

const cropped = (rotation) =>
  new PageFrame({
    box: [50, 100, 350, 500],
    rotation,
    ...(rotation % 180 ? { width: 400, height: 300 } : { width: 300, height: 400 }),
  });

test.each([
  [0, { x: 60, y: 480 }],
  [90, { x: 70, y: 110 }],
  [180, { x: 340, y: 120 }],
  [270, { x: 330, y: 490 }],
])('finds a shown point on a cropped page turned by %i degrees', (rotation, onPage) => {
  expect(cropped(rotation).toPage({ x: 10, y: 20 })).toEqual(onPage);
  expect(cropped(rotation).toShown(onPage)).toEqual({ x: 10, y: 20 });
});

test.each([0, 90, 180, 270])('moves a box back onto a page turned by %i degrees', (rotation) => {
  const frame = cropped(rotation);
  const region = frame.regionOf(frame.place({ x: 1000, y: -50, width: 80, height: 30 }));
  expect(region).toMatchObject({ x: frame.width - 80, width: 80, height: 30 });
  expect(region.y).toBeCloseTo(0);
});

test("knows a page's own unit", () => {
  const frame = new PageFrame({ box: [0, 0, 100, 200], rotation: 0, width: 1000, height: 2000 });
  expect(frame).toMatchObject({ width: 100, height: 200, pointsPerUnit: 10 });
});

describe('the view', () => {
  const page = { width: 600, height: 800 };
  const canvas = { width: 316, height: 616 };
  const whole = constrained(WHOLE_PAGE, page, canvas);

  test('starts with the whole page in the middle', () => {
    expect(whole).toEqual({ scale: 0.5, x: 8, y: 108 });
    expect(visibleRegion(whole, page, canvas)).toEqual({ x: 0, y: 0, ...page });
  });

  test('zooms around the fingers, up to 500%', () => {
    const around = { x: 100, y: 300 };
    const view = zoomed(whole, 40, around, page, canvas);
    expect(view.scale).toBe(2.5);
    expect(canvasToShown(view, around)).toEqual(canvasToShown(whole, around));
  });

  test('never loses the page from sight', () => {
    const far = fc.double({ min: -1e5, max: 1e5, noNaN: true });
    fc.assert(
      fc.property(fc.record({ x: far, y: far, scale: far }), (wanted) => {
        const { width, height } = visibleRegion(constrained(wanted, page, canvas), page, canvas);
        return width > 100 && height > 100;
      }),
      { seed: 6 },
    );
  });
});
