// A birth date stays a YYYY-MM-DD string, so that no time zone can move it to another day.

const DATE_PART_MAXIMUMS = { day: 31, month: 12, year: 9999 };
export const DATE_PART_LENGTHS = { day: 2, month: 2, year: 4 };

/** Whether no further digit can follow `digits`, as after "5" for the `part` 'month'. */
export const isDatePartComplete = (part, digits) =>
  digits.length === DATE_PART_LENGTHS[part] || Number(`${digits}0`) > DATE_PART_MAXIMUMS[part];

/** Accepts a partly typed date, such as "1995--7". */
export const splitBirthDate = (birthDate) => {
  const [year = '', month = '', day = ''] = birthDate.split('-');
  return { year, month, day };
};

export const joinBirthDate = ({ year, month, day }) => `${year}-${month}-${day}`;

export const padBirthDate = (birthDate) => birthDate.replace(/-(\d)(?!\d)/g, '-0$1');

export const isCalendarDate = (birthDate) => {
  const { year, month, day } = splitBirthDate(birthDate);
  const date = new Date(Date.UTC(year, month - 1, day));
  return date.toISOString().startsWith(`${padBirthDate(birthDate)}T`);
};

/** Returns the age on the device's date `today`. February 29 counts as March 1 in common years. */
export const countFullYears = (birthDate, today = new Date()) => {
  const [year, month, day] = birthDate.split('-').map(Number);
  const currentMonth = today.getMonth() + 1;
  const isBeforeBirthday =
    currentMonth < month || (currentMonth === month && today.getDate() < day);
  return today.getFullYear() - year - (isBeforeBirthday ? 1 : 0);
};

/** Returns 'day', 'month' and 'year' in the order in which `locale` writes them. */
export const getDatePartOrder = (locale) => {
  const partTypes = new Intl.DateTimeFormat(locale)
    .formatToParts(new Date())
    .map(({ type }) => type);
  return ['day', 'month', 'year'].sort(
    (first, second) => partTypes.indexOf(first) - partTypes.indexOf(second),
  );
};
