/** Counts Unicode code points, as the server does. `String.length` counts an emoji twice. */
export const countCodePoints = (text) => Array.from(text).length;

// These letters have no decomposed form, so removing combining marks does not simplify them.
const BASE_LETTERS = { đ: 'd', ı: 'i', ł: 'l', ø: 'o', ß: 'ss' };

const normalizeSearchText = (text) =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[đıłøß]/g, (letter) => BASE_LETTERS[letter])
    .replace(/[\p{Mn}\p{P}\s]/gu, '');

/** Whether any of `names` contains `query`, ignoring case, accents, spaces and punctuation. */
export const matchesSearchQuery = (names, query) => {
  const normalizedQuery = normalizeSearchText(query);
  return names.some((name) => normalizeSearchText(name).includes(normalizedQuery));
};

/** Keeps `text`, such as a phone number or a signed value, in order inside right-to-left text. */
export const isolateLeftToRight = (text) => `\u2066${text}\u2069`;

const RIGHT_TO_LEFT_LETTER_PATTERN = /[\u0590-\u08ff]/;
const DIRECTION_MARKS = { ltr: '\u200e', rtl: '\u200f' };

/**
 * Makes a renderer that takes the paragraph direction from the first letter of `text` use
 * `direction`, 'ltr' or 'rtl', instead.
 */
export const markParagraphDirection = (text, direction) => {
  const firstLetter = text.match(/\p{L}/u)?.[0] ?? '';
  const detectedDirection = RIGHT_TO_LEFT_LETTER_PATTERN.test(firstLetter) ? 'rtl' : 'ltr';
  return detectedDirection === direction ? text : DIRECTION_MARKS[direction] + text;
};

// The zero of each digit set on the keyboards of the app's languages.
const ZERO_CODE_POINTS = Array.from('0٠۰०০๐０', (zero) => zero.codePointAt(0));

const parseDigit = (character) =>
  ZERO_CODE_POINTS.map((zero) => character.codePointAt(0) - zero).find(
    (digit) => digit >= 0 && digit <= 9,
  );

/** Rewrites Arabic, Persian, Devanagari, Bengali, Thai and full-width digits as ASCII digits. */
export const normalizeDigits = (text) =>
  Array.from(text, (character) => parseDigit(character) ?? character).join('');

export const extractDigits = (text) => normalizeDigits(text).replace(/\D/g, '');
