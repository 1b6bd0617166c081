import type { SectionTime } from '../../model/session';

// React Native provides this monotonic clock, but its types omit it.
declare const performance: { now(): number };

/** Measures a session's play time for each section. */
export interface PlayClock {
  /** Time counts only while this is true. */
  setInFront(isInFront: boolean): void;
  /** Null stops the clock, as during a break. */
  setSection(sectionId: string | null): void;
  getSectionTimeMs(sectionId: string): number;
  getUnsavedTimeMs(): number;
  /** Passes the unsaved times to `write`. They stay unsaved if it rejects. */
  saveTimes<Result>(write: (times: SectionTime[]) => Promise<Result>): Promise<Result>;
}

export function sumTimesMs(times: readonly SectionTime[]): number {
  return times.reduce((sum, time) => sum + time.durationMs, 0);
}

export function createPlayClock(savedTimes: readonly SectionTime[]): PlayClock {
  const totalsMs = new Map<string, number>();
  const unsavedTimes: SectionTime[] = [];
  let isRunning = false;
  let currentSectionId: string | null = null;
  let intervalStartMs = 0;

  function addToTotal({ sectionId, durationMs }: SectionTime): void {
    totalsMs.set(sectionId, (totalsMs.get(sectionId) ?? 0) + durationMs);
  }

  function getIntervalMs(): number {
    return isRunning && currentSectionId !== null ? performance.now() - intervalStartMs : 0;
  }

  function closeInterval(): void {
    if (isRunning && currentSectionId !== null) {
      const time = { sectionId: currentSectionId, durationMs: getIntervalMs() };
      unsavedTimes.push(time);
      addToTotal(time);
    }
    intervalStartMs = performance.now();
  }

  savedTimes.forEach(addToTotal);

  return {
    setInFront(isInFront) {
      closeInterval();
      isRunning = isInFront;
    },
    setSection(sectionId) {
      if (sectionId !== currentSectionId) {
        closeInterval();
        currentSectionId = sectionId;
      }
    },
    getSectionTimeMs: sectionId =>
      (totalsMs.get(sectionId) ?? 0) + (sectionId === currentSectionId ? getIntervalMs() : 0),
    getUnsavedTimeMs: () => sumTimesMs(unsavedTimes) + getIntervalMs(),
    async saveTimes(write) {
      closeInterval();
      const times = unsavedTimes.splice(0);
      try {
        return await write(times);
      } catch (error) {
        unsavedTimes.push(...times);
        throw error;
      }
    },
  };
}
