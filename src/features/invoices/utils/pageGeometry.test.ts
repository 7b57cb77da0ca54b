import { positionPage } from './pageGeometry';

const frame = { width: 360, height: 180 };
const A4_ASPECT_RATIO = 0.707;

test.each([
  ['the top left corner', { left: 0.02, top: 0.01, right: 0.1, bottom: 0.02 }],
  [
    'the bottom right corner',
    { left: 0.85, top: 0.97, right: 0.98, bottom: 0.985 },
  ],
  ['a whole line', { left: 0.05, top: 0.5, right: 0.95, bottom: 0.51 }],
])('a highlight in %s is inside the frame', (_name, bounds) => {
  const page = positionPage(frame, A4_ASPECT_RATIO, bounds);

  expect(page.left + bounds.left * page.width).toBeGreaterThanOrEqual(0);
  expect(page.left + bounds.right * page.width).toBeLessThanOrEqual(
    frame.width,
  );
  expect(page.top + bounds.top * page.height).toBeGreaterThanOrEqual(0);
  expect(page.top + bounds.bottom * page.height).toBeLessThanOrEqual(
    frame.height,
  );
});
