import {
  findActiveSession,
  listSongs,
  type Model,
  type ModelSession,
  type ModelSetlist,
  type ModelSong,
} from './referenceModel';

export function isIncomplete(session: ModelSession, songId: string) {
  return !session.entries.some(entry => entry.songId === songId && entry.outcome !== 'pending');
}

export function listIncompleteIds(session: ModelSession) {
  return session.songOrder.filter(songId => isIncomplete(session, songId));
}

export function jumpToSong(session: ModelSession, songId: string) {
  session.currentIndex = session.songOrder.indexOf(songId);
  session.retraceCount = 0;
}

export function requeueOrFinish(session: ModelSession) {
  const incompleteIds = listIncompleteIds(session);
  if (incompleteIds.length === 0) {
    session.status = 'finished';
    return;
  }
  session.songOrder = [
    ...session.songOrder.filter(id => !incompleteIds.includes(id)),
    ...incompleteIds,
  ];
  jumpToSong(session, incompleteIds[0]);
}

/** Retraces a step, or else passes over completed songs. Stays if only earlier songs are left. */
export function advanceSession(session: ModelSession) {
  const laterIds = session.songOrder.slice(session.currentIndex + 1);
  const nextId = laterIds.find(songId => isIncomplete(session, songId));
  if (session.retraceCount > 0) {
    session.currentIndex += 1;
    session.retraceCount -= 1;
  } else if (nextId) {
    jumpToSong(session, nextId);
  } else if (listIncompleteIds(session).length === 0) {
    session.status = 'finished';
  }
}

/** Splits the order into the earlier songs, the current and retraced songs, and the later songs. */
function splitOrder({ songOrder, currentIndex, retraceCount }: ModelSession, omittedIds: string[]) {
  const retraceEnd = currentIndex + retraceCount + 1;
  return [
    songOrder.slice(0, currentIndex),
    songOrder.slice(currentIndex, retraceEnd),
    songOrder.slice(retraceEnd),
  ].map(ids => ids.filter(id => !omittedIds.includes(id)));
}

function joinOrder(session: ModelSession, [earlierIds, cuedIds, laterIds]: string[][]) {
  session.songOrder = [...earlierIds, ...cuedIds, ...laterIds];
  session.currentIndex = earlierIds.length;
  session.retraceCount = cuedIds.length - 1;
}

export function requestSong(session: ModelSession, songId: string) {
  if (songId !== session.songOrder[session.currentIndex]) {
    const [earlierIds, cuedIds, laterIds] = splitOrder(session, [songId]);
    joinOrder(session, [earlierIds, cuedIds.toSpliced(1, 0, songId), laterIds]);
    session.requestedSongIds = [...new Set([...session.requestedSongIds, songId])];
  }
}

export function removeFromSession(model: Model, songs: ModelSong[]) {
  const session = findActiveSession(model);
  if (!session) {
    return;
  }
  const removedIds = songs.map(song => song.id);
  const [earlierIds, cuedIds, laterIds] = splitOrder(session, removedIds);
  joinOrder(session, [earlierIds, cuedIds, laterIds]);
  session.requestedSongIds = session.requestedSongIds.filter(id => !removedIds.includes(id));
  const nextId = laterIds.find(songId => isIncomplete(session, songId));
  if (cuedIds.length === 0 && nextId) {
    jumpToSong(session, nextId);
  } else if (cuedIds.length === 0) {
    requeueOrFinish(session);
  }
}

function findSession(model: Model, setlist: ModelSetlist, modes: string[]) {
  const session = findActiveSession(model);
  return session?.setlistId === setlist.id && modes.includes(session.mode) ? session : undefined;
}

export function addToSession(model: Model, setlist: ModelSetlist, songIds: string[]) {
  const session = findSession(model, setlist, ['inOrder', 'shuffle', 'perform']);
  session?.songOrder.push(...songIds.filter(songId => !session.songOrder.includes(songId)));
}

/** The songs still to play follow the set's order, on each side of the current index. */
export function reorderSession(model: Model, setlist: ModelSetlist) {
  const session = findSession(model, setlist, ['inOrder', 'retry', 'perform']);
  if (!session) {
    return;
  }
  const slots = listSongs(setlist)
    .filter(({ id }) => isIncomplete(session, id) && !session.requestedSongIds.includes(id))
    .map(({ id }) => ({ id, index: session.songOrder.indexOf(id) }))
    .filter(({ index }) => index >= 0);
  for (const isEarlier of [true, false]) {
    const side = slots.filter(({ index }) => index < session.currentIndex === isEarlier);
    const indexes = side.map(({ index }) => index).sort((a, b) => a - b);
    indexes.forEach((index, rank) => session.songOrder.splice(index, 1, side[rank].id));
  }
}
