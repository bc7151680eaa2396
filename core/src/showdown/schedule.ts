import { millisecondsInDay as DAY, millisecondsInHour as HOUR } from 'date-fns/constants';
import { weekStart } from './weeks';

/** Days after Monday: Tuesday, Thursday, Friday and Sunday. */
const CLOSING_DAYS = [1, 3, 4, 6];
const CLOSING_HOUR = 20;

export const FINAL_ROUND = CLOSING_DAYS.length;

/** Rounds count from 1. The closing instant belongs to the next round. */
export function roundClosesAt(weekId: string, round: number): number {
  return weekStart(weekId) + CLOSING_DAYS[round - 1] * DAY + CLOSING_HOUR * HOUR;
}

/** The round that takes votes at an instant: 0 before the opening, and FINAL_ROUND + 1 after the end. */
export function roundAt(weekId: string, time: number): number {
  if (time < weekStart(weekId)) return 0;
  return 1 + CLOSING_DAYS.filter((_day, index) => time >= roundClosesAt(weekId, index + 1)).length;
}
