// From CLDR's week data, because Hermes has no Intl.Locale. Every other region starts on Monday.
const REGIONS_BY_FIRST_WEEKDAY = {
  0: `AG AS BD BR BS BT BW BZ CA CO DM DO ET GT GU HK HN ID IL IN IS JM JP KE KH KR LA MH
    MM MO MT MX MZ NI NP PA PE PH PK PR PT PY SA SG SV TH TT TW UM US VE VI WS YE ZA ZW`,
  5: 'MV',
  6: 'AF BH DJ DZ EG IQ IR JO KW LY OM QA SD SY',
};

const MONDAY = 1;

/** Returns the day that starts a week in the ISO 3166 region, where 0 is Sunday. */
export function getFirstWeekday(regionCode: string): number {
  const entry = Object.entries(REGIONS_BY_FIRST_WEEKDAY).find(([, regionCodes]) =>
    regionCodes.split(/\s+/).includes(regionCode),
  );
  return entry ? Number(entry[0]) : MONDAY;
}
