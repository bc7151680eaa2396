import { handleSchema } from '@reelbout/core';
import * as z from 'zod';
import type { Database } from '../platform/database';
import { StartupError } from '../platform/errors';
import { closeReport, openReports, setSuspension, type OpenReport } from './moderation';

export interface OperatorCommand {
  /** What follows the command's name, if anything does. */
  argument?: string;
  summary: string;
  /** Gives what to print. A StartupError is printed as the reason for failing. */
  run: (db: Database, argument: string) => Promise<string>;
}

/** Members' text must not steer the operator's terminal. */
const quoted = (text: string): string => `"${text.replace(/[\p{Cc}\p{Bidi_Control}]/gu, '\ufffd')}"`;

const mention = (handle: string | null): string => (handle ? `@${handle}` : 'a member with no handle');

function describe({ id, createdAt, reason, note, handle, displayName, reporterHandle }: OpenReport): string {
  const day = createdAt.toISOString().slice(0, 10);
  const line = `${id}  ${day}  ${mention(handle)} ${quoted(displayName)}  ${reason}, from ${mention(reporterHandle)}`;
  return note ? `${line}\n   ${quoted(note)}` : line;
}

async function changeSuspension(db: Database, typed: string, suspendedAt: Date | null): Promise<string> {
  const handle = handleSchema.safeParse(typed).data;
  if (!handle || !(await setSuspension(db, handle, suspendedAt)))
    throw new StartupError(`No member has the handle ${typed}.`);
  return `@${handle} is ${suspendedAt ? 'suspended' : 'restored'}.`;
}

export const moderationCommands: Record<string, OperatorCommand> = {
  reports: {
    summary: 'List the open reports, oldest first',
    run: async (db) => (await openReports(db)).map(describe).join('\n') || 'There are no open reports.',
  },
  close: {
    argument: 'NUMBER',
    summary: 'Close a report',
    async run(db, typed) {
      const id = z.int32().safeParse(Number(typed)).data;
      if (!id || !(await closeReport(db, id))) throw new StartupError(`There is no open report ${typed}.`);
      return `Report ${id} is closed.`;
    },
  },
  suspend: {
    argument: 'HANDLE',
    summary: 'Sign a member out everywhere, and hide their account',
    run: (db, handle) => changeSuspension(db, handle, new Date()),
  },
  restore: {
    argument: 'HANDLE',
    summary: 'End a suspension',
    run: (db, handle) => changeSuspension(db, handle, null),
  },
};
