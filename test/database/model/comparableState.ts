// Converts the model and the Store's rows to one shape.
import type { Library } from '../../../src/model/library';
import { getSongIdentity } from '../../../src/model/songIdentity';
import {
  getGroup,
  listAllSongs,
  listSections,
  listSongs,
  type Model,
  TITLE_GROUPS,
} from './referenceModel';
import { FIELDS, getSongScore, listUsualValues } from './songRules';

const GROUPS_BY_IDENTITY = new Map(
  Object.entries(TITLE_GROUPS).map(([title, group]) => [
    getSongIdentity({ title, artist: '' }),
    group,
  ]),
);

const SETLIST_KEYS = ['id', 'name', 'date'];
const SONG_KEYS = ['id', ...FIELDS, 'lastScore'];
const ENTRY_KEYS = ['songId', 'group', 'outcome', 'score', 'hintShown'];
const ORDER_KEYS = ['songOrder', 'currentIndex', 'retraceCount', 'requestedSongIds'];

function pickKeys(source: object, keys: string[]) {
  return Object.fromEntries(keys.map(key => [key, source[key]]));
}

function pickSessionKeys(session) {
  const orderKeys = session.status === 'active' ? ORDER_KEYS : [];
  return pickKeys(session, ['id', 'setlistId', 'mode', 'status', ...orderKeys]);
}

function createOneOfMatcher(values: unknown[]) {
  return { values, asymmetricMatch: value => values.includes(value) };
}

function getExpectedSong(model: Model, group: string) {
  const [practice] = model.sessions
    .flatMap(session => session.entries)
    .filter(entry => entry.group === group && entry.outcome === 'scored')
    .sort((a, b) => b.tick - a.tick);
  const usualValues = FIELDS.map(field => {
    const values = listUsualValues(model, group, field);
    return [field, new Set(values).size === 1 ? values[0] : createOneOfMatcher(values)];
  });
  return {
    ...Object.fromEntries(usualValues),
    lastScore: getSongScore(model, group).lastScore,
    practiceScore: practice?.score ?? null,
  };
}

export function getExpectedState(model: Model) {
  const groups = [...new Set(listAllSongs(model).map(getGroup))];
  return {
    setlists: model.setlists.map(setlist => ({
      ...pickKeys(setlist, SETLIST_KEYS),
      songs: listSongs(setlist).map(song => pickKeys(song, SONG_KEYS)),
      sections: listSections(setlist),
    })),
    sessions: model.sessions.map(session => ({
      ...pickSessionKeys(session),
      entries: session.entries.map(entry => pickKeys(entry, ENTRY_KEYS)),
      playedMs: session.playedMs,
    })),
    excludedGroups: model.excludedGroups,
    repertoire: Object.fromEntries(groups.map(group => [group, getExpectedSong(model, group)])),
  };
}

export function getStoredState(library: Library, repertoireRows) {
  const addGroup = row => ({ ...row, group: GROUPS_BY_IDENTITY.get(row.identity) });
  return {
    setlists: library.setlists.map(setlist => ({
      ...pickKeys(setlist, SETLIST_KEYS),
      songs: library.songs
        .filter(song => song.setlistId === setlist.id)
        .map(song => pickKeys(song, SONG_KEYS)),
      sections: library.sections
        .filter(section => section.setlistId === setlist.id)
        .map(section => pickKeys(section, ['name', 'startPosition'])),
    })),
    sessions: library.sessions.map(session => ({
      ...pickSessionKeys(session),
      entries: library.sessionEntries
        .filter(entry => entry.sessionId === session.id)
        .map(entry => pickKeys(addGroup(entry), ENTRY_KEYS)),
      playedMs: library.playTimes
        .filter(playTime => playTime.sessionId === session.id)
        .reduce((sum, playTime) => sum + playTime.durationMs, 0),
    })),
    excludedGroups: new Set(library.excludedSongs.map(song => addGroup(song).group)),
    repertoire: Object.fromEntries(
      repertoireRows.map(row => [
        addGroup(row).group,
        pickKeys(row, [...FIELDS, 'lastScore', 'practiceScore']),
      ]),
    ),
  };
}
