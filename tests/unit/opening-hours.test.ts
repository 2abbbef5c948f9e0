import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { openingAt, WEEKDAYS, type OpenHours } from '../../core/rules/opening-hours';

const inBerlin = (hours: OpenHours | null, time: string) =>
  openingAt({ openHours: hours, timeZone: 'Europe/Berlin' }, new Date(time));
const openUntil = (time: string) => ({ openNow: true, closesAt: new Date(time), opensAt: null });
const closedUntil = (time: string) => ({ openNow: false, closesAt: null, opensAt: new Date(time) });
const ALWAYS_OPEN = { openNow: true, closesAt: null, opensAt: null };

describe('opening hours', () => {
  const fridayNight: OpenHours = { fri: [['18:00', '02:00']] };

  it('stays open past midnight, in the store’s time zone', () => {
    expect(inBerlin(fridayNight, '2027-01-08T23:30Z')).toEqual(openUntil('2027-01-09T01:00Z'));
  });

  it('works on a phone that does not know the store’s time zone', () => {
    const { DateTimeFormat } = Intl;
    const engine = vi.spyOn(Intl, 'DateTimeFormat').mockImplementation(function (locale, options) {
      if (/Kyiv|Coyhaique/.test(options.timeZone)) throw new RangeError('Invalid timezone name');
      return new DateTimeFormat(locale, { ...options, timeZone: options.timeZone ?? 'America/Santiago' });
    });
    onTestFinished(() => engine.mockRestore());
    const fridayEvening = new Date('2027-01-08T22:00Z');
    expect(openingAt({ openHours: fridayNight, timeZone: 'Europe/Kyiv' }, fridayEvening)).toEqual(
      openUntil('2027-01-09T00:00Z'),
    );
    expect(openingAt({ openHours: fridayNight, timeZone: 'America/Coyhaique' }, fridayEvening)).toEqual(
      openUntil('2027-01-09T05:00Z'),
    );
  });

  it('is open at the opening minute and closed at the closing minute', () => {
    expect(inBerlin(fridayNight, '2027-01-08T16:59:59Z')).toEqual(closedUntil('2027-01-08T17:00Z'));
    expect(inBerlin(fridayNight, '2027-01-08T17:00Z').openNow).toBe(true);
    expect(inBerlin(fridayNight, '2027-01-09T01:00Z')).toEqual(closedUntil('2027-01-15T17:00Z'));
  });

  it('reopens after a break, whatever order the spans were given in', () => {
    const hours: OpenHours = {
      fri: [
        ['14:00', '18:00'],
        ['08:00', '12:00'],
      ],
    };
    expect(inBerlin(hours, '2027-01-08T06:00Z')).toEqual(closedUntil('2027-01-08T07:00Z'));
    expect(inBerlin(hours, '2027-01-08T11:30Z')).toEqual(closedUntil('2027-01-08T13:00Z'));
  });

  it('does not close between spans that touch', () => {
    const hours: OpenHours = { sun: [['20:00', '24:00']], mon: [['00:00', '03:00']] };
    expect(inBerlin(hours, '2027-01-10T20:00Z')).toEqual(openUntil('2027-01-11T02:00Z'));
  });

  it('never closes without hours or round the clock, and never opens with an empty week', () => {
    const roundTheClock = Object.fromEntries(WEEKDAYS.map((day) => [day, [['00:00', '24:00']]]));
    expect(inBerlin(null, '2027-01-08T03:00Z')).toEqual(ALWAYS_OPEN);
    expect(inBerlin(roundTheClock, '2027-01-08T03:00Z')).toEqual(ALWAYS_OPEN);
    expect(inBerlin({}, '2027-01-08T03:00Z')).toEqual({ openNow: false, closesAt: null, opensAt: null });
  });

  it('follows the clocks when they change', () => {
    const sunday: OpenHours = { sun: [['08:00', '12:00']] };
    expect(inBerlin(sunday, '2027-03-27T12:00Z')).toEqual(closedUntil('2027-03-28T06:00Z'));
    expect(inBerlin(sunday, '2027-10-30T12:00Z')).toEqual(closedUntil('2027-10-31T07:00Z'));
  });

  it('closes once when the closing time is skipped or repeated', () => {
    const saturdayNight: OpenHours = { sat: [['20:00', '02:30']] };
    expect(inBerlin(saturdayNight, '2027-03-28T01:15Z')).toEqual(openUntil('2027-03-28T01:30Z'));
    expect(inBerlin(saturdayNight, '2027-10-31T00:15Z')).toEqual(openUntil('2027-10-31T00:30Z'));
    expect(inBerlin(saturdayNight, '2027-10-31T01:15Z').openNow).toBe(false);
  });

  it('handles zones that are not a whole hour from UTC', () => {
    const opening = openingAt(
      { openHours: { sat: [['00:00', '09:00']] }, timeZone: 'Asia/Kolkata' },
      new Date('2027-01-08T18:45Z'),
    );
    expect(opening).toEqual(openUntil('2027-01-09T03:30Z'));
  });
});
