import { expect } from 'vitest';
import { selectCanon, selectCanonFitted } from '../../store/slices/canon';

export { launch, memoryStorage, titleNumbered } from '../../../dev/memoryDevice';

export async function fittedCanon(store) {
  await expect.poll(() => selectCanonFitted(store.getState()), { interval: 5 }).toBe(true);
  return selectCanon(store.getState());
}
