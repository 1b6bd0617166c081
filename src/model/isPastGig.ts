import type { LocalDate } from './localDate';
import type { SetlistFields } from './setlist';

export function isPastGig({ date }: Pick<SetlistFields, 'date'>, today: LocalDate): boolean {
  return date !== null && date < today;
}
