// Runs in a process of its own, because Jest's sandbox cannot change the time zone.
import { mock } from 'node:test';

import { createPracticeCalendar, getDueDate } from '../../src/model/dueDate';
import { getToday, resetTimeZone } from '../../src/model/localDate';
import { getPracticeReason } from '../../src/model/practiceReason';

function getDayAt(timestamp) {
  mock.timers.setTime(Date.parse(timestamp));
  return getToday();
}

/** Scores a song 4 at `scoredAt`, and returns its reason at each of `checkTimes`. */
function listReasons({ timeZone, scoredAt, checkTimes }) {
  process.env.TZ = timeZone;
  resetTimeZone();
  const date = getDayAt(scoredAt);
  const dueDate = getDueDate({
    score: 4,
    date,
    neededHint: false,
    previousDate: null,
    performanceDate: null,
  });
  const state = { lastScore: 4, practiceDate: date, playDate: date, dueDate };
  return checkTimes.map(time => getPracticeReason(state, createPracticeCalendar(getDayAt(time))));
}

mock.timers.enable({ apis: ['Date'] });
console.log(JSON.stringify(JSON.parse(process.argv[2]).map(listReasons)));
