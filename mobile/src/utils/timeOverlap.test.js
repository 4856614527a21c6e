import * as fc from 'fast-check';

import {
  getOverlapMinutes,
  getOverlapRanges,
  isWithinActiveHours,
  splitRangeAtMidnight,
  suggestCallSlots,
} from './timeOverlap';
import { listTimeZones, MINUTE_MS, MINUTES_PER_DAY } from './timeZones';

const NOW = Date.parse('2027-01-15T13:10:00Z');
const SEED = 20270115;

const createRange = (startHour, endHour) => ({
  startMinute: startHour * 60,
  endMinute: endHour * 60,
});

const createMember = (timeZone, startHour = 8, endHour = 23) => ({
  timeZone,
  activeHours: createRange(startHour, endHour),
});

describe('getOverlapRanges', () => {
  test.each([
    ['whole-hour zones', 'Europe/Madrid', 'Asia/Tokyo', [createRange(8, 15)]],
    ['a half-hour zone', 'Europe/Berlin', 'Asia/Kolkata', [createRange(8, 18.5)]],
    ['the date line', 'Pacific/Honolulu', 'Pacific/Auckland', [createRange(9, 23)]],
    ['two ranges', 'America/Sao_Paulo', 'Asia/Tokyo', [createRange(8, 11), createRange(20, 23)]],
  ])('handles %s', (_, viewerZone, otherZone, expected) => {
    expect(getOverlapRanges(createMember(viewerZone), createMember(otherZone), NOW)).toEqual(
      expected,
    );
  });

  test('keeps a range that crosses midnight in one piece', () => {
    const ranges = getOverlapRanges(createMember('UTC', 20, 4), createMember('UTC', 22, 2), NOW);

    expect(ranges).toEqual([createRange(22, 2)]);
  });

  test('is empty for ranges that only touch', () => {
    const ranges = getOverlapRanges(createMember('UTC', 8, 12), createMember('UTC', 12, 8), NOW);

    expect(ranges).toEqual([]);
  });
});

test.each([
  [createRange(22, 2), [createRange(0, 2), createRange(22, 24)]],
  [createRange(22, 0), [createRange(22, 24)]],
])('splitRangeAtMidnight splits %j', (range, expected) => {
  expect(splitRangeAtMidnight(range)).toEqual(expected);
});

describe('suggestCallSlots', () => {
  test('suggests two whole hours in each shared window', () => {
    const slots = suggestCallSlots(createMember('Europe/Madrid'), createMember('Asia/Tokyo'), NOW);

    expect(slots.slice(0, 3).map((slot) => new Date(slot).toISOString())).toEqual([
      '2027-01-16T09:00:00.000Z',
      '2027-01-16T12:00:00.000Z',
      '2027-01-17T09:00:00.000Z',
    ]);
  });

  test('follows a daylight-saving change', () => {
    const viewer = createMember('Europe/Madrid', 12, 13);
    const slots = suggestCallSlots(viewer, createMember('Asia/Tokyo'), '2027-03-27T00:00:00Z', 2);

    expect(slots).toEqual([Date.parse('2027-03-27T11:00:00Z'), Date.parse('2027-03-28T10:00:00Z')]);
  });

  test('is empty without an overlap', () => {
    expect(suggestCallSlots(createMember('UTC', 8, 12), createMember('UTC', 13, 20), NOW)).toEqual(
      [],
    );
  });
});

describe('for any two members', () => {
  const minuteArbitrary = fc.integer({ min: 0, max: MINUTES_PER_DAY - 1 });
  const memberArbitrary = fc.record({
    timeZone: fc.constantFrom(...listTimeZones()),
    activeHours: fc
      .record({ startMinute: minuteArbitrary, endMinute: minuteArbitrary })
      .filter(({ startMinute, endMinute }) => startMinute !== endMinute),
  });

  const assertProperty = (checkMembers, numRuns = 500) =>
    fc.assert(fc.property(memberArbitrary, memberArbitrary, checkMembers), { seed: SEED, numRuns });

  const getActiveMinutes = ({ activeHours: { startMinute, endMinute } }) =>
    (endMinute - startMinute + MINUTES_PER_DAY) % MINUTES_PER_DAY;

  test('the overlap is symmetric', () => {
    assertProperty((first, second) => {
      expect(getOverlapMinutes(first, second, NOW)).toBe(getOverlapMinutes(second, first, NOW));
    });
  });

  test("the overlap never exceeds either member's hours", () => {
    assertProperty((first, second) => {
      expect(getOverlapMinutes(first, second, NOW)).toBeLessThanOrEqual(
        Math.min(getActiveMinutes(first), getActiveMinutes(second)),
      );
    });
  });

  test('the overlap equals the count of minutes in which both are active', () => {
    const instants = Array.from({ length: MINUTES_PER_DAY }, (_, index) => NOW + index * MINUTE_MS);

    assertProperty((first, second) => {
      const sharedInstants = instants.filter(
        (instant) => isWithinActiveHours(first, instant) && isWithinActiveHours(second, instant),
      );
      expect(getOverlapMinutes(first, second, NOW)).toBe(sharedInstants.length);
    }, 30);
  });

  test('every suggested slot is in the future and within the hours of both', () => {
    assertProperty(
      (first, second) =>
        suggestCallSlots(first, second, NOW).every(
          (slot) =>
            slot > NOW && isWithinActiveHours(first, slot) && isWithinActiveHours(second, slot),
        ),
      50,
    );
  });
});
