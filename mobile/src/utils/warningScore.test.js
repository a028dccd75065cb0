import cases from '../../../testdata/warning-score-cases.json';
import { MINUTE_MS } from './time';
import { assessReading, getUnscoredReason } from './warningScore';

/** The table is shared with the server's tests. Each case changes the normal reading; null removes a value. */
function buildReading(changes) {
  return Object.fromEntries(Object.entries({ ...cases.normal, ...changes }).filter(([, value]) => value !== null));
}

test.each(cases.boundaries)('$changes on scale $spo2Scale scores $ews', ({ changes, spo2Scale, ews }) => {
  expect(assessReading(buildReading(changes), { spo2Scale }).ews).toBe(ews);
});

test.each(cases.assessments)('$name', ({ changes, unscoredReason, expected }) => {
  const { dueAfterMs, ...assessment } = assessReading(buildReading(changes), { spo2Scale: 1, unscoredReason });
  expect({ ...assessment, dueMinutes: dueAfterMs / MINUTE_MS }).toEqual(expected);
});

test.each(cases.applicability)(
  'born $birthDate, on $date: $unscoredReason',
  ({ birthDate, date, pregnant, unscoredReason }) => {
    expect(getUnscoredReason(birthDate, date, pregnant)).toBe(unscoredReason);
  },
);
