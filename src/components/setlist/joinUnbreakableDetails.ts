import { joinDetails } from '../../locales/formatters';

/** Like `joinDetails`, with no-break spaces so that the line wraps only between `parts`. */
export function joinUnbreakableDetails(...parts: (string | null)[]): string {
  return joinDetails(...parts.map(part => part?.replaceAll(' ', '\u00a0')));
}
