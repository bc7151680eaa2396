import { readHistory, readHistoryOrBackup, writeBackup } from '@reelbout/core';
import { afterEach, expect, it } from 'vitest';
import { catalogueTitle } from '../../../dev/tmdb';
import { stackForFile } from '../../../server/test/support';
import { backupOf, restoreBackup } from '../../store/history/backup';
import { cancelImport, pauseImport } from '../../store/history/importSteps';
import {
  importBegan,
  pauseChanged,
  selectDoubtCount,
  selectWaitingCount,
} from '../../store/slices/importJob';
import { selectHeldCount, selectImportFailure } from '../../store/slices/importRun';
import { selectStatus, setStatus } from '../../store/slices/marks';
import { castVote, voteRetracted } from '../../store/slices/votes';
import { fittedCanon, launch, memoryStorage, titleNumbered } from './support';

const catalogue = Array.from({ length: 260 }, (_, index) =>
  catalogueTitle({ id: `movie:${index + 1}`, name: `Film ${1000 + index}` }),
);
const stack = await stackForFile({ catalogue, environment: { TMDB_CALLS_PER_SECOND: '100' } });
afterEach(() => stack.tmdb.behave('normal'));

const start = (storage = memoryStorage()) => launch(storage, { serverUrl: stack.url });
const countsOf = (store) => store.getState().importJob.report.counts;

function begin(store, titles) {
  const csv = ['Name,Year', ...titles.map(({ name }) => `${name},2000`)].join('\n');
  store.dispatch(importBegan({ fileName: 'watched.csv', ...readHistory('watched.csv', Buffer.from(csv)) }));
}

const until = (store, holds) =>
  new Promise((resolve) => store.subscribe(() => holds(store.getState()) && resolve(null)));
const finished = (store) => until(store, (state) => selectWaitingCount(state) === 0);

it('keeps its place through a pause and a restart, and changes nothing the second time', async () => {
  const storage = memoryStorage();
  const first = await start(storage);
  const titles = [{ name: 'Our Wedding' }, ...catalogue.slice(0, 249)];
  begin(first, titles);
  await until(first, selectHeldCount);
  first.dispatch(pauseImport());
  await first.tools.saver.flush();

  const second = await start(storage);
  expect(second.getState().importJob).toEqual(first.getState().importJob);
  expect(countsOf(second).seen).toBeGreaterThan(0);
  second.dispatch(pauseChanged(false));
  await finished(second);
  expect([countsOf(second).seen, selectDoubtCount(second.getState())]).toEqual([249, 1]);

  const { marks } = second.getState();
  begin(second, titles);
  await finished(second);
  expect(countsOf(second)).toMatchObject({ seen: 0, known: 249 });
  expect(second.getState().marks).toBe(marks);
  expect(second.getState().votes.pages).toEqual([]);
});

it('keeps what was found before a cancel, and counts the rest', async () => {
  const store = await start();
  begin(store, catalogue.slice(0, 249));
  await until(store, selectHeldCount);
  const found = selectHeldCount(store.getState());
  store.dispatch(cancelImport());
  expect(countsOf(store)).toMatchObject({ seen: found, cancelled: 249 - found });
  expect((await fittedCanon(store)).entries).toHaveLength(found);
});

it('stops while TMDB is down, and loses no row', async () => {
  const store = await start();
  stack.tmdb.behave('down');
  begin(store, catalogue.slice(250));
  await until(store, selectImportFailure);
  stack.tmdb.behave('normal');
  store.dispatch(pauseChanged(false));
  await finished(store);
  expect(countsOf(store).seen).toBe(10);
});

it('merges a backup, and undoes nothing that was done since', async () => {
  const store = await start();
  const [a, b, c, d] = [1, 2, 3, 4].map(titleNumbered);
  store.dispatch(setStatus([a, b], 'seen'));
  store.dispatch(setStatus([c], 'want'));
  store.dispatch(setStatus([d], 'dismissed'));
  const vote = store.dispatch(castVote({ leftId: a.id, rightId: b.id, reason: '' }, 'right'));
  const backup = readHistoryOrBackup('backup.json', writeBackup(backupOf(store.getState())));
  expect((await start()).dispatch(restoreBackup(backup))).toEqual({ titles: 4, votes: 1 });

  store.dispatch(setStatus([c], 'seen'));
  store.dispatch(setStatus([d], 'want'));
  store.dispatch(voteRetracted(vote.id));
  expect(store.dispatch(restoreBackup(backup))).toEqual({ titles: 0, votes: 0 });
  expect([c, d].map(({ id }) => selectStatus(store.getState(), id))).toEqual(['seen', 'want']);
  expect(backupOf(store.getState()).votes).toEqual([]);
});
