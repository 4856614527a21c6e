import { getTimeZoneCity, searchCountries } from '../../../i18n/displayNames';
import { matchesSearchQuery } from '../../../utils/text';
import { listCountryTimeZones, listTimeZones } from '../../../utils/timeZones';

/** Finds zones by city or country name. Without `query`, the zones of `homeCountry` come first. */
const searchTimeZones = (query, homeCountry) => {
  const countries = query.trim() ? searchCountries(query) : [homeCountry].filter(Boolean);
  const namedZones = listTimeZones().filter((timeZone) =>
    matchesSearchQuery([timeZone, getTimeZoneCity(timeZone)], query),
  );
  return [...new Set([...countries.flatMap(listCountryTimeZones), ...namedZones])];
};

export default searchTimeZones;
