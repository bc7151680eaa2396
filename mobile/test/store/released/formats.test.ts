import { pollEndpoints } from '@reelbout/core';
import { expect, test } from 'vitest';
import { selectStatus } from '../../../store/slices/marks';
import { selectPending } from '../../../store/slices/outbox';
import { fittedCanon, launch, memoryStorage } from '../support';
// What a release wrote to a device. Never edit it: a new format gets a file of its own.
import version1 from './version1.json';

test('data saved in format 1 opens whole', async () => {
  const storage = memoryStorage();
  await storage.multiSet(Object.entries(version1).map(([key, value]) => [key, JSON.stringify(value)]));
  const store = await launch(storage);
  expect((await fittedCanon(store)).entries).toMatchObject([
    { titleId: 'tv:100004', votes: 1, wins: 1, draws: 0 },
    { titleId: 'movie:100001', votes: 3, wins: 1, draws: 1 },
    { titleId: 'movie:100002', votes: 2, wins: 0, draws: 1 },
  ]);

  const state = store.getState();
  expect(['movie:100005', 'movie:100006'].map((id) => selectStatus(state, id))).toEqual([
    'want',
    'dismissed',
  ]);
  expect(selectPending(state, pollEndpoints.create)).toMatchObject([{ leftId: 'movie:100001' }]);
  expect(state.preferences).toMatchObject({ country: 'GB', services: ['netflix'] });
  expect(state.onboarding.finished).toBe(true);
  expect(state.saving.unreadable).toBeFalsy();
});
