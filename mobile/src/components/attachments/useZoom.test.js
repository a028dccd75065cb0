import { computeTransform } from './useZoom';

const size = { width: 400, height: 600 };
const identity = { scale: 1, x: 0, y: 0 };

test('keeps the point under the fingers in place while zooming', () => {
  expect(computeTransform(identity, size, { factor: 2, focus: { x: 100, y: 450 } })).toEqual({
    scale: 2,
    x: 100,
    y: -150,
  });
});

test('stops a pan at the image’s edge', () => {
  expect(computeTransform({ ...identity, scale: 2 }, size, { offset: { x: 900, y: -900 } })).toEqual({
    scale: 2,
    x: 200,
    y: -300,
  });
});

test.each([
  [0.1, 1],
  [100, 8],
])('limits the factor %d to the scale %d', (factor, expectedScale) => {
  expect(computeTransform(identity, size, { factor }).scale).toBe(expectedScale);
});
