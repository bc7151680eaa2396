import { buildCanon, choosePair } from '@reelbout/core';
import { act, renderHook } from '@testing-library/react-native';
import { titleNumbered } from '../../../dev/memoryDevice';
import { useBoutsIn } from '../../hooks/ranking/useBouts';

const titles = Array.from({ length: 20 }, (_, index) => titleNumbered(index));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function renderBouts() {
  const pairing = { choose: jest.fn(choosePair) };
  const { result, rerender } = renderHook(
    (canon) => useBoutsIn({ canon, fitted: true, lastPair: () => null }, pairing),
    { initialProps: buildCanon(titles, []) },
  );
  act(() => jest.runAllTimers());

  function refitCanon(seenTitles) {
    rerender(buildCanon(seenTitles, []));
    act(() => jest.runAllTimers());
  }
  return { result, pairing, refitCanon };
}

it('keeps the preloaded pair after a refit', () => {
  const { result, pairing, refitCanon } = renderBouts();
  const expectedPair = result.current.upNext;
  pairing.choose.mockClear();

  refitCanon(titles);

  expect(pairing.choose).not.toHaveBeenCalled();
  expect(result.current.upNext).toEqual(expectedPair);
});

it('replaces the preloaded pair when one of its titles leaves the canon', () => {
  const { result, refitCanon } = renderBouts();
  const removedTitleId = result.current.upNext.left.titleId;

  refitCanon(titles.filter((title) => title.id !== removedTitleId));

  const { left, right } = result.current.upNext;
  expect([left.titleId, right.titleId]).not.toContain(removedTitleId);
});
