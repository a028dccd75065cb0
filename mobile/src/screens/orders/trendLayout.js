import { getOrderTime } from '../../utils/results';

const SIDE_MARGIN = 22;
const TOP_MARGIN = 24;
const BOTTOM_MARGIN = 14;

/**
 * Positions `entries` (plain numbers, oldest first) on a true time axis, and the latest entry's range as `band`.
 * Each point has its touch target between `left` and `right`.
 */
export function layOutTrend(entries, width, height) {
  const { rangeLow, rangeHigh } = entries.at(-1).value;
  const limits = [rangeLow, rangeHigh].filter((limit) => limit !== undefined);
  const numbers = [...entries.map(({ value }) => value.number), ...limits];
  const [lowest, highest] = [Math.min(...numbers), Math.max(...numbers)];
  const times = entries.map(({ order }) => Date.parse(getOrderTime(order)));

  const getFraction = (number, start, end) => (start === end ? 0.5 : (number - start) / (end - start));
  const getX = (time) => SIDE_MARGIN + getFraction(time, times[0], times.at(-1)) * (width - 2 * SIDE_MARGIN);
  const getY = (number) =>
    TOP_MARGIN + (1 - getFraction(number, lowest, highest)) * (height - TOP_MARGIN - BOTTOM_MARGIN);

  const xValues = times.map(getX);
  return {
    points: entries.map((entry, index) => ({
      ...entry,
      x: xValues[index],
      y: getY(entry.value.number),
      left: index === 0 ? 0 : (xValues[index - 1] + xValues[index]) / 2,
      right: index === entries.length - 1 ? width : (xValues[index] + xValues[index + 1]) / 2,
    })),
    band: limits.length > 0 && {
      top: rangeHigh === undefined ? 0 : getY(rangeHigh),
      bottom: rangeLow === undefined ? height : getY(rangeLow),
    },
  };
}

/** Returns the points that get a label: the latest, and each earlier one that is at least `minDistance` from the last chosen. */
export function selectLabelledPoints(points, minDistance) {
  return points.reduceRight(
    (chosen, point) => (chosen.length === 0 || chosen[0].x - point.x >= minDistance ? [point, ...chosen] : chosen),
    [],
  );
}
