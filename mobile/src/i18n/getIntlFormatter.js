// Hermes constructs an Intl formatter through the operating system, which is slow in long lists.
const formatters = new Map();

/** Returns a cached `Intl[type]`, where `type` is 'DateTimeFormat' or 'NumberFormat'. */
const getIntlFormatter = (type, language, options) => {
  const key = JSON.stringify([type, language, options]);
  if (!formatters.has(key)) formatters.set(key, new Intl[type](language, options));
  return formatters.get(key);
};

export default getIntlFormatter;
