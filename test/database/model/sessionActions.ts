import type { ActionContext, Actions } from './actionContext';
import { finishSession, recordOutcome, scoreSong } from './entryRules';
import { findSong, listAllSongs, listSongs, type ModelSession } from './referenceModel';
import { advanceSession, jumpToSong, requestSong, requeueOrFinish } from './sessionRules';

function getCurrentId({ songOrder, currentIndex }: ModelSession) {
  return songOrder[currentIndex];
}

async function startSession({ store, model, session }: ActionContext, setlistId, mode, songs) {
  const songOrder = songs.map(song => song.id);
  const id = await store.startSession(setlistId, mode, songOrder);
  if (session) {
    session.status = 'abandoned';
  }
  const order = { songOrder, currentIndex: 0, retraceCount: 0, requestedSongIds: [] };
  model.sessions.push({
    id,
    setlistId,
    mode,
    status: 'active',
    ...order,
    entries: [],
    playedMs: 0,
  });
}

export const START_ACTIONS: Actions = {
  startInSetOrder(context) {
    const { setlist, pick } = context;
    return startSession(
      context,
      setlist.id,
      pick(['inOrder', 'retry', 'perform']),
      listSongs(setlist),
    );
  },
  startShuffle(context) {
    const { setlist } = context;
    return startSession(context, setlist.id, 'shuffle', listSongs(setlist).reverse());
  },
  startToday(context) {
    return startSession(context, null, 'today', context.pickSubset(listAllSongs(context.model), 5));
  },
};

export const SESSION_ACTIONS: Actions = {
  async recordHintShown({ store, model, session }) {
    await store.recordHintShown(session.id, getCurrentId(session));
    recordOutcome(model, session, getCurrentId(session), 'pending').hintShown = true;
  },
  async recordPlayTime({ store, session }) {
    await store.recordPlayTime(session.id, 500);
    session.playedMs += 500;
  },
  async jumpToSong({ store, session, pickIndex }) {
    const index = pickIndex(session.songOrder.length);
    await store.setCurrentIndex(session.id, index);
    jumpToSong(session, session.songOrder[index]);
  },
  async stepBack({ store, session }) {
    if (session.currentIndex > 0) {
      await store.stepBack(session.id);
      session.currentIndex -= 1;
      session.retraceCount += 1;
    }
  },
  async requestSong({ store, model, session, pick }) {
    const song = pick(listAllSongs(model));
    await store.requestSong(session.id, song.id);
    requestSong(session, song.id);
  },
  async playIncompleteSongs({ store, session }) {
    await store.playIncompleteSongs(session.id);
    requeueOrFinish(session);
  },
};

export const END_ACTIONS: Actions = {
  async finishSession({ store, model, session }) {
    await store.finishSession(session.id);
    finishSession(model, session);
  },
  async abandonSession({ store, session }) {
    await store.abandonSession(session.id);
    session.status = 'abandoned';
  },
};

export const PRACTICE_ACTIONS: Actions = {
  async recordScore({ store, model, session, pick }) {
    const score = pick([1, 2, 3, 4, 5, null, null] as const);
    await store.recordScore(session.id, getCurrentId(session), score, false, 1000);
    scoreSong(model, session, getCurrentId(session), score);
    session.playedMs += 1000;
    advanceSession(session);
  },
};

export const PERFORM_ACTIONS: Actions = {
  // The caller of savePerformance computes the order, so here the model goes first.
  async performSong({ store, model, session }) {
    const { id: songId, identity } = store.getSong(getCurrentId(session))!;
    recordOutcome(model, session, songId, 'performed');
    session.playedMs += 2000;
    advanceSession(session);
    await store.savePerformance(session.id, {
      order: session,
      entries: [
        {
          songId,
          identity,
          outcome: 'performed',
          hintShown: false,
          sectionId: 'a',
          sectionName: 'Set 1',
        },
      ],
      times: [{ sectionId: 'a', durationMs: 2000 }],
      status: session.status,
    });
  },
};

export const SUMMARY_ACTIONS: Actions = {
  async correctScore({ store, model, pick }) {
    const session = model.sessions.at(-1)!;
    const entry = pick(session.entries.filter(({ songId }) => findSong(model, songId)));
    const score = pick([1, 5] as const);
    if (entry && session.mode !== 'perform') {
      await store.correctScore(session.id, entry.songId, score);
      scoreSong(model, session, entry.songId, score);
    }
  },
};
