export const MAX_LENGTH_SECONDS = 2 * 60 * 60;
/** Substitutes for a missing length in totals. */
export const DEFAULT_LENGTH_SECONDS = 4 * 60;

// A number pad has no colon, so the separator may be a point, a comma, or absent.
const LENGTH_PATTERNS = [
  /^()(\d{1,2})()$/,
  /^()(\d{1,3})[:.,]([0-5]\d)$/,
  /^(\d??)(\d{1,2})([0-5]\d)$/,
  /^(\d{1,2})[:.,]([0-5]\d)[:.,]([0-5]\d)$/,
];

/** Returns the seconds of "4" (minutes), "3:40", "3.40", "340" or "1:03:40", and otherwise NaN. */
export function parseLength(text: string): number {
  const [, hours, minutes, seconds] =
    LENGTH_PATTERNS.map(pattern => pattern.exec(text)).find(Boolean) ?? [];
  return (Number(hours) * 60 + Number(minutes)) * 60 + Number(seconds);
}

/** Returns "3:40", or "1:03:40" from one hour. */
export function formatLength(totalSeconds: number): string {
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = String(Math.floor(totalSeconds / 60) % 60);
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return hours > 0 ? `${hours}:${minutes.padStart(2, '0')}:${seconds}` : `${minutes}:${seconds}`;
}

export interface RunningTime {
  seconds: number;
  /** Some songs have no length, and count as DEFAULT_LENGTH_SECONDS. */
  isEstimate: boolean;
}

/** `timedCount` of `songCount` songs have a length. Returns null when none has. */
export function estimateRunningTime(
  songCount: number,
  timedCount: number,
  timedSeconds: number,
): RunningTime | null {
  if (timedCount === 0) {
    return null;
  }
  const untimedCount = songCount - timedCount;
  return {
    seconds: timedSeconds + untimedCount * DEFAULT_LENGTH_SECONDS,
    isEstimate: untimedCount > 0,
  };
}

export function getRunningTime(
  songs: readonly { lengthSeconds: number | null }[],
): RunningTime | null {
  const lengths = songs.flatMap(song => song.lengthSeconds ?? []);
  const timedSeconds = lengths.reduce((sum, length) => sum + length, 0);
  return estimateRunningTime(songs.length, lengths.length, timedSeconds);
}
