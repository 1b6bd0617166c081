import { createPracticeCalendar } from '../../src/model/dueDate';
import { getToday } from '../../src/model/localDate';
import { planPractice } from '../../src/model/practicePlan';
import { createTestStore } from '../support/storeFixtures';

/** A Wednesday. */
export const CALENDAR = createPracticeCalendar('2027-01-20');

/** A song that was last scored on 1 January, unless it is new or `values` differ. */
export function createCandidate(title, lastScore = null, dueDate = null, values = {}) {
  const practiceDate = dueDate && '2027-01-01';
  return {
    identity: title,
    songId: title,
    title,
    lengthSeconds: null,
    lastScore,
    practiceScore: dueDate && lastScore,
    practiceDate,
    playDate: practiceDate,
    neededHint: 0,
    dueDate,
    gigCopies: [],
    ...values,
  };
}

export function setLocalTime(date: string, time = '12:00') {
  jest.useFakeTimers({ now: new Date(`${date}T${time}`) });
}

export async function createPracticeStore(specs) {
  const store = await createTestStore(specs);
  const setlistIds = store.listSetlists().map(setlist => setlist.id);
  const getSong = (setlistIndex = 0) => store.listSongs(setlistIds[setlistIndex])[0];

  return {
    store,
    setlistIds,
    getSong,
    getDueDate: (setlistIndex = 0) =>
      store.getRepertoireSong(getSong(setlistIndex).identity).dueDate,
    /** Scores or skips the first song of a setlist, in a new session of that setlist. */
    async playSong(score, { setlistIndex = 0, hintShown = false } = {}) {
      const { id, setlistId } = getSong(setlistIndex);
      const sessionId = await store.startSession(setlistId, 'needsWork', [id]);
      await store.recordScore(sessionId, id, score, hintShown);
      return sessionId;
    },
    getPlan(minutes = 20) {
      const calendar = createPracticeCalendar(getToday());
      return planPractice(store.listPracticeCandidates(calendar, minutes), calendar, minutes);
    },
  };
}
