export * from './api';
export { writeBackup, type Backup } from './backup';
export { writeCanonCsv, writeLetterboxdCsvs } from './exports';
export { checkHistorySize, HistoryError } from './limits';
export { isBeyondDoubt, matchById, matchByName, type RowMatch } from './match';
export { importChanges } from './merge';
export { readHistory, readHistoryOrBackup } from './read';
export { historyRowSchema, SKIP_REASONS, titleCluesSchema } from './rows';
export type { History, HistoryRow, HistoryStatus, TitleClues } from './rows';
