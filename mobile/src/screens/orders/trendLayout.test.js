import { buildReviewedOrder, buildValue } from '../../../test/orderFixtures';
import { layOutTrend, selectLabelledPoints } from './trendLayout';

function buildEntry(day, number, valueFields) {
  return { order: buildReviewedOrder([], `2026-01-${day}T00:00:00Z`), value: buildValue({ number, ...valueFields }) };
}

test('spaces points by time, not by position', () => {
  const [first, second, third] = layOutTrend(
    [buildEntry(10, 12), buildEntry(11, 13), buildEntry(20, 14)],
    300,
    100,
  ).points;

  expect((second.x - first.x) / (third.x - first.x)).toBeCloseTo(0.1);
});

test('puts values at the range’s limits on the band’s edges', () => {
  const { points, band } = layOutTrend([buildEntry(10, 12), buildEntry(11, 16)], 300, 100);

  expect(band).toEqual({ bottom: points[0].y, top: points[1].y });
});

test('extends the band of an upper limit to the bottom', () => {
  expect(layOutTrend([buildEntry(10, 18), buildEntry(11, 17, { rangeLow: undefined })], 300, 100).band.bottom).toBe(
    100,
  );
});

test('centres equal values that have no range', () => {
  const entry = buildEntry(10, 7, { rangeLow: undefined, rangeHigh: undefined });

  expect(layOutTrend([entry, entry], 300, 100)).toMatchObject({
    band: false,
    points: [
      { x: 150, y: 55 },
      { x: 150, y: 55 },
    ],
  });
});

test('labels the latest point and skips those that would overlap', () => {
  expect(selectLabelledPoints([{ x: 0 }, { x: 50 }, { x: 80 }, { x: 100 }], 40)).toEqual([
    { x: 0 },
    { x: 50 },
    { x: 100 },
  ]);
});
