import { COMMON_METERS, parseMeter } from '../../../model/meter';
import { splitDate } from './dateCell';

const NAMED_METERS = new Map([
  ['c', '4/4'],
  ['common', '4/4'],
  ['common time', '4/4'],
  ['c|', '2/2'],
  ['cut', '2/2'],
  ['cut time', '2/2'],
  ['alla breve', '2/2'],
]);

/** Excel turns a typed 3/4 into 4 March or 3 April, depending on the locale. */
function recoverMeterFromDate(text: string): string | null {
  const [month, day] = splitDate(text).monthDays[0] ?? [];
  return (
    COMMON_METERS.find(meter => [`${month}/${day}`, `${day}/${month}`].includes(meter)) ?? null
  );
}

/** Returns the canonical meter, or null when `text` is none. */
export function parseMeterCell(text: string): string | null {
  // People type '3/4, ="3/4" or 3-4 to keep Excel from making a date.
  const signature = text.replace(/^['="]+|"$/g, '').replace(/^(\d+)[-:|\\](\d)$/, '$1/$2');
  // Playlist exports give the number of beats in a bar.
  if (/^[2-7](?:[.,]0)?$/.test(signature)) {
    return `${signature[0]}/4`;
  }
  return (
    parseMeter(signature) ?? NAMED_METERS.get(signature.toLowerCase()) ?? recoverMeterFromDate(text)
  );
}
