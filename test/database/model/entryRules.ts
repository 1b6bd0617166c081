import { findSong, getGroup, listCopies, type Model, type ModelSession } from './referenceModel';
import { listIncompleteIds } from './sessionRules';

/** A session has one entry per song. Only a score replaces a completed outcome. */
export function recordOutcome(model: Model, session: ModelSession, songId, outcome, score = null) {
  const values = { group: getGroup(findSong(model, songId)!), outcome, score, tick: ++model.tick };
  const entry = session.entries.find(other => other.songId === songId);
  if (!entry) {
    session.entries.push({ songId, hintShown: false, ...values });
  } else if (entry.outcome === 'pending' || outcome === 'scored') {
    Object.assign(entry, values);
  }
  return entry ?? session.entries.at(-1)!;
}

/** A score given in a set stays in that set's row. Any other goes to every copy. */
export function scoreSong(model: Model, session: ModelSession, songId: string, score) {
  recordOutcome(model, session, songId, score === null ? 'skipped' : 'scored', score);
  if (score !== null) {
    const song = findSong(model, songId)!;
    const setlist = model.setlists.find(({ id }) => id === session.setlistId);
    const copies = setlist?.items.includes(song) ? [song] : listCopies(model, getGroup(song));
    copies.forEach(copy => Object.assign(copy, { lastScore: score, scoreTick: model.tick }));
  }
}

export function finishSession(model: Model, session: ModelSession) {
  listIncompleteIds(session).forEach(songId => recordOutcome(model, session, songId, 'skipped'));
  session.status = 'finished';
}
