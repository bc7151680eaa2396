import * as z from 'zod';
import { serviceIdsSchema } from '../accounts/user';
import { VOTE_RESULTS, voteSchema, type Vote } from '../ranking/vote';
import { countrySchema, summaryOf, titleSchema, titleStatusSchema } from '../titles/title';
import { HistoryError, MAX_HISTORY_BYTES } from './limits';

const FORMAT = 'reelbout-backup';
const VERSION = 1;

const backupSchema = z.object({
  marks: z.array(z.object({ title: titleSchema, status: titleStatusSchema })),
  votes: z.array(voteSchema),
  preferences: z.object({ country: countrySchema.nullable(), services: serviceIdsSchema }),
});
export type Backup = z.infer<typeof backupSchema>;

/** A vote is `[id, left, right, result, reason, time]`, with its titles and reason as indexes into `texts`. */
const packedSchema = z.object({
  texts: z.array(z.string()),
  votes: z.array(z.tuple([z.string(), z.int(), z.int(), z.int(), z.int(), z.string()])),
});

interface BackupFile {
  format: typeof FORMAT;
  version?: unknown;
}

export const isBackup = (json: unknown): json is BackupFile =>
  (json as BackupFile | undefined)?.format === FORMAT;

export function writeBackup({ marks, votes, preferences }: Backup): Uint8Array {
  const texts = new Map<string, number>();
  const indexOf = (text: string): number => texts.get(text) ?? texts.set(text, texts.size).size - 1;
  const pack = ({ id, leftId, rightId, result, context, createdAt }: Vote): unknown[] => [
    id,
    indexOf(leftId),
    indexOf(rightId),
    VOTE_RESULTS.indexOf(result),
    indexOf(context),
    createdAt,
  ];
  const bytes = new TextEncoder().encode(
    JSON.stringify({
      format: FORMAT,
      version: VERSION,
      preferences: { country: preferences.country, services: preferences.services },
      marks: marks.map(({ title, status }) => ({ status, title: summaryOf(title) })),
      votes: votes.map(pack),
      texts: [...texts.keys()],
    }),
  );
  if (bytes.length > MAX_HISTORY_BYTES) {
    throw new HistoryError('Your canon is too large for a backup file. An account keeps all of it.');
  }
  return bytes;
}

export function readBackup(file: BackupFile): Backup {
  if (Number(file.version) > VERSION) {
    throw new HistoryError('That backup is from a newer version of Reelbout. Update the app to restore it.');
  }
  const packed = packedSchema.safeParse(file).data;
  const votes = packed?.votes.map(([id, left, right, result, reason, createdAt]) => ({
    id,
    leftId: packed.texts[left],
    rightId: packed.texts[right],
    result: VOTE_RESULTS[result],
    context: packed.texts[reason],
    createdAt,
  }));
  const backup = backupSchema.safeParse({ ...file, votes }).data;
  if (!backup) throw new HistoryError('That backup is damaged, so nothing was restored.');
  return backup;
}
