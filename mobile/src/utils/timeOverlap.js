/**
 * Active hours of two members. A member is any object with `timeZone` and `activeHours`, such as
 * an Account or a PublicProfile. A range is `{startMinute, endMinute}`, with an exclusive end.
 */
import { getMinuteOfDay, getTimeDifferenceMinutes, MINUTE_MS, MINUTES_PER_DAY } from './timeZones';

const SLOT_MINUTES = 30;
const SLOT_MS = SLOT_MINUTES * MINUTE_MS;
const SEARCHED_SLOT_COUNT = (7 * MINUTES_PER_DAY) / SLOT_MINUTES;
// Positions within a shared window that keep a call away from either member's sleep.
const SLOT_POSITIONS = [0.3, 0.75];

const wrapMinute = (minute) => ((minute % MINUTES_PER_DAY) + MINUTES_PER_DAY) % MINUTES_PER_DAY;

const getRangeMinutes = ({ startMinute, endMinute }) => wrapMinute(endMinute - startMinute);

/** Returns the range as one or two ascending ranges, none of which crosses midnight. */
export const splitRangeAtMidnight = ({ startMinute, endMinute }) => {
  if (startMinute < endMinute) return [{ startMinute, endMinute }];
  const lateRange = { startMinute, endMinute: MINUTES_PER_DAY };
  return endMinute === 0 ? [lateRange] : [{ startMinute: 0, endMinute }, lateRange];
};

export const isWithinActiveHours = ({ timeZone, activeHours }, instant) =>
  wrapMinute(getMinuteOfDay(instant, timeZone) - activeHours.startMinute) <
  getRangeMinutes(activeHours);

/** Returns the member's active hours on the clock of `viewerTimeZone`. */
export const convertActiveHours = ({ timeZone, activeHours }, viewerTimeZone, now) => {
  const differenceMinutes = getTimeDifferenceMinutes(viewerTimeZone, timeZone, now);
  return {
    startMinute: wrapMinute(activeHours.startMinute - differenceMinutes),
    endMinute: wrapMinute(activeHours.endMinute - differenceMinutes),
  };
};

/** Returns zero to two ranges on the viewer's clock, by start. A range can cross midnight. */
export const getOverlapRanges = (viewer, other, now) => {
  const viewerStart = viewer.activeHours.startMinute;
  const viewerEnd = viewerStart + getRangeMinutes(viewer.activeHours);
  const otherRange = convertActiveHours(other, viewer.timeZone, now);

  // The other member's range of the previous or the next day can also reach the viewer's range.
  return [-MINUTES_PER_DAY, 0, MINUTES_PER_DAY]
    .map((dayShift) => otherRange.startMinute + dayShift)
    .map((otherStart) => [
      Math.max(viewerStart, otherStart),
      Math.min(viewerEnd, otherStart + getRangeMinutes(otherRange)),
    ])
    .filter(([start, end]) => start < end)
    .map(([start, end]) => ({ startMinute: wrapMinute(start), endMinute: wrapMinute(end) }))
    .sort((first, second) => first.startMinute - second.startMinute);
};

export const getOverlapMinutes = (viewer, other, now) =>
  getOverlapRanges(viewer, other, now).reduce((total, range) => total + getRangeMinutes(range), 0);

/** Returns the runs of consecutive half-hour slots of the next week in which both are active. */
const findSharedWindows = (viewer, other, now) => {
  const currentMinuteStart = Math.floor(new Date(now) / MINUTE_MS) * MINUTE_MS;
  const elapsedSlotMinutes = getMinuteOfDay(now, viewer.timeZone) % SLOT_MINUTES;
  // Skipping the next slot leaves the other member at least 30 minutes to answer.
  const firstSlot = currentMinuteStart - elapsedSlotMinutes * MINUTE_MS + 2 * SLOT_MS;
  const areBothActive = (instant) =>
    isWithinActiveHours(viewer, instant) && isWithinActiveHours(other, instant);

  const windows = [];
  for (let index = 0; index < SEARCHED_SLOT_COUNT; index += 1) {
    const slot = firstSlot + index * SLOT_MS;
    if (!areBothActive(slot) || !areBothActive(slot + SLOT_MS - MINUTE_MS)) continue;
    if (windows.at(-1)?.at(-1) === slot - SLOT_MS) windows.at(-1).push(slot);
    else windows.push([slot]);
  }
  return windows;
};

/** Returns up to `count` future instants (epoch milliseconds); none when the hours never overlap. */
export const suggestCallSlots = (viewer, other, now, count = 6) => {
  const suggestedSlots = findSharedWindows(viewer, other, now).flatMap((slots) => {
    const wholeHours = slots.filter((slot) => getMinuteOfDay(slot, viewer.timeZone) % 60 === 0);
    const candidates = wholeHours.length > 0 ? wholeHours : slots;
    return SLOT_POSITIONS.map((position) => candidates[Math.floor(position * candidates.length)]);
  });
  return [...new Set(suggestedSlots)].slice(0, count);
};
