import { listSlots } from './consult';

const options = {
  date: '2027-01-11',
  dayPart: 'morning',
  durationMinutes: 15,
  bookedSlots: [],
  now: Date.parse('2027-01-10T00:00:00Z'),
  timeZone: 'WIT',
};

test("starts the morning at 06:00 in the facility's time zone", () => {
  const slots = listSlots(options);
  expect(slots).toHaveLength(24);
  expect(slots[0].slotAt).toBe('2027-01-10T21:00:00.000Z');
});

test('offers the current quarter of an hour and no earlier one', () => {
  const slots = listSlots({ ...options, now: Date.parse('2027-01-10T22:29:00Z') });
  expect(slots[0].slotAt).toBe('2027-01-10T22:15:00.000Z');
});

test('marks every start whose duration would overlap a booking', () => {
  const bookedSlots = [{ slotAt: '2027-01-10T22:00:00Z', endsAt: '2027-01-10T22:15:00Z' }];
  const takenSlots = listSlots({ ...options, durationMinutes: 30, bookedSlots }).filter(({ isTaken }) => isTaken);
  expect(takenSlots.map(({ slotAt }) => slotAt)).toEqual(['2027-01-10T21:45:00.000Z', '2027-01-10T22:00:00.000Z']);
});
