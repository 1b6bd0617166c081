import fc from 'fast-check';

import {
  advanceRunningOrder,
  applySetOrder,
  insertRequestedSong,
  jumpToIndex,
  moveToPreviousSong,
  removeFromRunningOrder,
  requeueIncompleteSongs,
} from '../../src/model/runningOrder';

/** A session of the songs '1' to '8'. Its `order` is null once it has finished. */
function createSession() {
  const session = {
    setIds: [...'12345678'],
    order: { songOrder: [...'12345678'], currentIndex: 0, retraceCount: 0, requestedSongIds: [] },
    completedIds: new Set<string>(),
    getCurrentId: () => session.order?.songOrder[session.order.currentIndex],
    jumpTo(songId: string) {
      session.order = jumpToIndex(session.order, session.order.songOrder.indexOf(songId));
    },
    stepBack() {
      session.order =
        session.order.currentIndex > 0 ? moveToPreviousSong(session.order) : session.order;
    },
    requestSong(songId: string) {
      session.order = insertRequestedSong(session.order, songId);
    },
    removeSong(songId: string) {
      session.setIds = session.setIds.filter(id => id !== songId);
      session.order = removeFromRunningOrder(
        session.order,
        new Set([songId]),
        session.completedIds,
      );
    },
    reverseSet() {
      session.order = applySetOrder(session.order, session.setIds.reverse(), session.completedIds);
    },
    /** Returns the songs that were played. Continues with any that jumps passed over. */
    playSongs(maxCount = Infinity) {
      let playedIds = '';
      while (session.order && playedIds.length < maxCount) {
        playedIds += session.getCurrentId();
        session.completedIds.add(session.getCurrentId());
        const { order, result } = advanceRunningOrder(session.order, session.completedIds);
        session.order =
          result.kind === 'advanced' ? order : requeueIncompleteSongs(order, session.completedIds);
      }
      return playedIds;
    },
  };
  return session;
}

test('after a jump forward and back, playing on passes over the completed song', () => {
  const session = createSession();
  session.playSongs(1);
  session.jumpTo('4');
  session.playSongs(1);
  session.jumpTo('2');
  expect(session.playSongs()).toBe('235678');
});

test('after Back, Next retraces the steps', () => {
  const session = createSession();
  session.playSongs(3);
  session.stepBack();
  session.stepBack();
  expect(session.playSongs()).toBe('2345678');
});

test('a reordering applies to the songs still to play', () => {
  const session = createSession();
  session.playSongs(3);
  session.reverseSet();
  expect(session.playSongs()).toBe('87654');
});

test.each([
  ['a song of another setlist', 'X', '3X45678'],
  ['a later song', '7', '374568'],
  ['a completed song', '1', '3145678'],
  ['the current song', '3', '345678'],
])('a request for %s plays next', (_case, songId, expectedIds) => {
  const session = createSession();
  session.playSongs(2);
  session.requestSong(songId);
  expect(session.playSongs()).toBe(expectedIds);
});

test('two requests for completed songs both play', () => {
  const session = createSession();
  session.playSongs(3);
  ['1', '2', '1'].forEach(session.requestSong);
  expect(session.playSongs()).toBe('4125678');
});

test('removing a request does not replay the completed song after it', () => {
  const session = createSession();
  session.playSongs(2);
  session.jumpTo('1');
  session.requestSong('X');
  session.removeSong('X');
  expect(session.playSongs()).toBe('1345678');
});

describe('after any sequence of actions', () => {
  const pickSong = ({ order }, choice) => order.songOrder[choice % order.songOrder.length];
  const ACTIONS = {
    play: session => session.playSongs(1),
    stepBack: session => session.stepBack(),
    jump: (session, choice) => session.jumpTo(pickSong(session, choice)),
    request: (session, choice) => session.requestSong('XY'[choice] ?? pickSong(session, choice)),
    remove: (session, choice) => session.removeSong(pickSong(session, choice)),
    reorder: session => session.reverseSet(),
  };

  function assertProperty(checkSession) {
    const steps = fc.array(fc.tuple(fc.constantFrom(...Object.keys(ACTIONS)), fc.nat(9)), {
      maxLength: 25,
      size: 'max',
    });
    const property = fc.property(steps, fc.nat(9), (actions, lastChoice) => {
      const session = createSession();
      actions.forEach(([name, choice]) => session.order && ACTIONS[name](session, choice));
      fc.pre(session.order !== null);
      checkSession(session, pickSong(session, lastChoice));
    });
    fc.assert(property, { seed: 1, numRuns: 500 });
  }

  test('the order satisfies the constraints of the sessions table', () => {
    assertProperty(({ order: { songOrder, currentIndex, retraceCount } }) => {
      expect(Math.min(currentIndex, retraceCount)).toBeGreaterThanOrEqual(0);
      expect(currentIndex + retraceCount).toBeLessThan(songOrder.length);
    });
  });

  test('the order has each song of the set and each request once', () => {
    assertProperty(({ order, setIds }) => {
      const expectedIds = new Set([...setIds, ...order.requestedSongIds]);
      expect([...order.songOrder].sort()).toEqual([...expectedIds].sort());
    });
  });

  test('playing on from a jump plays each other incomplete song once, and no completed one', () => {
    assertProperty((session, songId) => {
      const expectedIds = session.order.songOrder.filter(
        id => id === songId || !session.completedIds.has(id),
      );
      session.jumpTo(songId);
      expect([...session.playSongs()].sort()).toEqual(expectedIds.sort());
    });
  });

  test('a request follows the current song', () => {
    assertProperty((session, songId) => {
      const currentId = session.getCurrentId();
      fc.pre(songId !== currentId);
      session.requestSong(songId);
      expect(session.playSongs(2)).toBe(currentId + songId);
    });
  });

  test('removing another song keeps the current one', () => {
    assertProperty((session, songId) => {
      const expectedId = session.getCurrentId();
      fc.pre(songId !== expectedId);
      session.removeSong(songId);
      expect(session.getCurrentId()).toBe(expectedId);
    });
  });
});
