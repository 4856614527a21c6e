import { createZonedMoment, MINUTE_MS } from '../../../utils/timeZones';

/** @typedef {import('../../../api/generated/schema').Call} Call */

/**
 * Returns the earliest call of a conversation that has not started.
 * @param {Call[]} calls
 */
export const findNextCall = (calls, conversationId, now) =>
  calls
    .filter((call) => call.conversationId === conversationId && Date.parse(call.startsAt) > now)
    .sort((first, second) => Date.parse(first.startsAt) - Date.parse(second.startsAt))[0];

/**
 * Returns the instant at which clocks in `timeZone` show the date and time of `pickerDate`.
 * The system's picker works in the device's zone, which can differ from the member's.
 */
export const convertPickerDateToInstant = (pickerDate, timeZone) => {
  const wallClockTime = pickerDate.getTime() - pickerDate.getTimezoneOffset() * MINUTE_MS;
  return createZonedMoment(wallClockTime, 'UTC').startOf('minute').tz(timeZone, true).valueOf();
};

/** Returns a picker value for the current hour of tomorrow in `timeZone`. */
export const getDefaultPickerDate = (now, timeZone) => {
  const tomorrow = createZonedMoment(now, timeZone).add(1, 'day');
  return new Date(tomorrow.year(), tomorrow.month(), tomorrow.date(), tomorrow.hour());
};
