import type { TFunction } from 'i18next';

/** Translates the "in" of a stored meter such as "6/8 in 2". */
export function formatMeter(t: TFunction, meter: string): string {
  const [signature, groupCount] = meter.split(' in ');
  return groupCount === undefined ? meter : t('songs.groupedMeter', { signature, groupCount });
}
