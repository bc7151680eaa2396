import { millisecondsInDay as DAY, millisecondsInWeek as WEEK } from 'date-fns/constants';
import * as z from 'zod';

const A_MONDAY = Date.UTC(2001, 0, 1);

const mondayOf = (time: number): number => A_MONDAY + Math.floor((time - A_MONDAY) / WEEK) * WEEK;

/** The ISO week of an instant in UTC, such as 2026-W53. Ids sort in the order of their weeks. */
export function weekIdAt(time: number): string {
  const thursday = mondayOf(time) + 3 * DAY;
  const year = new Date(thursday).getUTCFullYear();
  const week = Math.floor((thursday - Date.UTC(year, 0, 1)) / WEEK) + 1;
  return `${year}-W${String(week).padStart(2, '0')}`;
}

/** Its Monday at 00:00 UTC. */
export function weekStart(weekId: string): number {
  const [year, week] = weekId.split('-W').map(Number);
  // 4 January is always in week 1.
  return mondayOf(Date.UTC(year, 0, 4)) + (week - 1) * WEEK;
}

export const nextWeekStart = (time: number): number => mondayOf(time) + WEEK;

export const weekIdSchema = z
  .string()
  .regex(/^2\d{3}-W\d\d$/, { error: 'A week looks like 2027-W02.', abort: true })
  .refine((id) => weekIdAt(weekStart(id)) === id, 'That year has no such week.');
