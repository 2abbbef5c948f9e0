import { expect, test } from 'vitest';
import { openingAt, planPacking } from '../../core/rules/opening-hours';
import { cutSlots, hasTimeMoved } from '../../core/rules/slots';
import { everyDay } from '../support/slots';

const berlin = (changes = {}) => ({ timeZone: 'Europe/Berlin', openHours: null, prepMinutes: 25, ...changes });
const short = (date) => date && `${date.toISOString().slice(0, 16)}Z`;
const slotsAt = (now, store, plan = {}) => [
  ...cutSlots(berlin(store), { minutes: 60, capacity: 1, ...plan }, new Date(now)),
];
const startsAt = (now, store, plan = {}) => slotsAt(now, store, plan).map(({ start }) => short(start));

test('10:00 in Berlin stays 10:00 when the clocks change, for 14 days', () => {
  const starts = startsAt('2027-03-27T00:00Z', { openHours: everyDay(['10:00', '11:30']) });
  expect(starts.slice(0, 2)).toEqual(['2027-03-27T09:00Z', '2027-03-28T08:00Z']);
  expect(starts).toHaveLength(14);
});

test.each(['2027-03-27T12:00Z', '2027-10-30T12:00Z'])('round the clock from %s, slots never overlap', (now) => {
  for (const minutes of [15, 45, 60, 120, 1440]) {
    const slots = slotsAt(now, {}, { minutes });
    expect(slots.filter(({ start, end }, index) => end <= start || start < slots[index - 1]?.end)).toEqual([]);
    expect(slots.length).toBeGreaterThan((13 * 1440) / minutes);
  }
});

test("a mode's own hours win, and last night's span is still cut from its start", () => {
  const hours = { fri: [['21:30', '02:00']] };
  const starts = startsAt('2027-01-08T23:01Z', { openHours: everyDay(['09:00', '17:00']) }, { hours });
  expect(starts.slice(0, 2)).toEqual(['2027-01-08T23:30Z', '2027-01-15T20:30Z']);
});

test('a closed date has no slots, not even from the night before', () => {
  const store = { openHours: everyDay(['23:00', '01:00']), closedDates: ['2027-01-09'] };
  expect(startsAt('2027-01-08T12:00Z', store).slice(0, 2)).toEqual(['2027-01-08T22:00Z', '2027-01-10T22:00Z']);
});

test('closed dates close a store, for weeks if need be', () => {
  const now = new Date('2027-01-08T12:00Z');
  const closedDates = ['2027-01-09', '2027-01-16', '2027-01-23'];
  expect(short(openingAt(berlin({ closedDates }), now).closesAt)).toBe('2027-01-08T23:00Z');
  const saturdays = berlin({ closedDates, openHours: { sat: [['09:00', '12:00']] } });
  expect(short(openingAt(saturdays, now).opensAt)).toBe('2027-01-30T08:00Z');
});

test.each([
  ['in good time', '2027-01-08T15:30Z', 25, '2027-01-08T15:55Z', null],
  ['ten minutes before closing', '2027-01-08T15:50Z', 25, '2027-01-09T08:25Z', '2027-01-09T08:00Z'],
  ['with ten hours to pack', '2027-01-08T10:00Z', 600, '2027-01-09T08:00Z', '2027-01-09T08:00Z'],
  ['with a day to pack', '2027-01-08T10:00Z', 1440, '2027-01-09T10:00Z', null],
])('an order placed %s is packed while the store is open', (_, now, prepMinutes, packed, opens) => {
  const { packedAt, opensAt } = planPacking(
    berlin({ openHours: everyDay(['09:00', '17:00']), prepMinutes }),
    new Date(now),
  );
  expect([short(packedAt), short(opensAt)]).toEqual([packed, opens]);
});

test("an estimate has moved once it is on another of the store's days, or over an hour away", () => {
  const moved = (seen, estimatedAt) => hasTimeMoved(seen, { estimatedAt, slot: null }, 'Europe/Berlin');
  expect(moved('2027-01-08T23:50Z', '2027-01-09T00:10Z')).toBe(false);
  expect(moved('2027-01-08T22:50Z', '2027-01-08T23:10Z')).toBe(true);
  expect(moved('2027-01-08T11:55Z', '2027-01-08T13:25Z')).toBe(true);
});
