import { FINAL_ROUND, nextWeekStart, roundClosesAt, weekIdAt } from '@reelbout/core';

/** The real time, except on Sunday after the final, when it runs ahead into Monday so that a Showdown is open. */
export function demoClock(time = Date.now()): Date {
  const sinceFinal = time - roundClosesAt(weekIdAt(time), FINAL_ROUND);
  return new Date(sinceFinal < 0 ? time : nextWeekStart(time) + sinceFinal);
}
