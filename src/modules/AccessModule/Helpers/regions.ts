import type {Option} from '@components/SegmentedControl';
import {sortBy} from '@core/collections';
import {isSupportedCountry} from '@core/rules/phoneNumbers';
import {isValidTimeZone} from '@core/rules/zonedTime';
import joinDetails from '@helpers/joinDetails';
import {rawTimeZones} from '@vvo/tzdb';

function findZoneGroup(
  timeZone: string,
): (typeof rawTimeZones)[number] | undefined {
  return (
    rawTimeZones.find(({name}) => name === timeZone) ??
    rawTimeZones.find(({group}) => group.includes(timeZone))
  );
}

/** Includes `selectedZone` even if it is an alias or has no country, such as UTC. */
export function getTimeZoneOptions(selectedZone: string): Option<string>[] {
  const options = rawTimeZones.map(
    ({name, alternativeName, countryName, mainCities}) => ({
      value: name,
      label: name.replaceAll('_', ' '),
      description: joinDetails(
        alternativeName,
        countryName,
        mainCities.join(', '),
      ),
    }),
  );
  return options.some(({value}) => value === selectedZone)
    ? options
    : [{value: selectedZone, label: selectedZone}, ...options];
}

export function getCountryOptions(): Option<string>[] {
  const namesByCode = new Map(
    rawTimeZones.map(({countryCode, countryName}) => [
      countryCode,
      countryName,
    ]),
  );
  const options = [...namesByCode]
    .filter(([code]) => isSupportedCountry(code))
    .map(([value, label]) => ({value, label}));
  return sortBy(options, ({label}) => label);
}

export function getDeviceRegion(): {timezone: string; country: string} {
  const {timeZone} = new Intl.DateTimeFormat().resolvedOptions();
  const zoneGroup = findZoneGroup(timeZone);
  return {
    timezone: zoneGroup?.name ?? timeZone,
    country: zoneGroup?.countryCode ?? 'US',
  };
}

/** Hermes on iOS knows only one name per zone, such as Asia/Calcutta but not Asia/Kolkata. */
export function findSupportedZoneName(timeZone: string): string {
  return (
    [timeZone, ...(findZoneGroup(timeZone)?.group ?? [])].find(
      isValidTimeZone,
    ) ?? timeZone
  );
}
