import type { TFunction } from 'i18next';

import type { RunningTime } from '../model/songLength';

/** A positive duration is at least one minute. */
export function roundToMinutes(seconds: number): number {
  return Math.max(Math.round(seconds / 60), Math.sign(seconds));
}

/** Returns "43 min" or "1 h 32 min". */
export function formatDuration(t: TFunction, seconds: number): string {
  const totalMinutes = roundToMinutes(seconds);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  const parts = [
    hours > 0 && t('duration.hours', { hours }),
    (minutes > 0 || hours === 0) && t('duration.minutes', { minutes }),
  ];
  return parts.filter(Boolean).join(' ');
}

export function formatRunningTime(t: TFunction, runningTime: RunningTime | null): string | null {
  if (!runningTime) {
    return null;
  }
  const duration = formatDuration(t, runningTime.seconds);
  return runningTime.isEstimate ? t('duration.approximate', { duration }) : duration;
}
