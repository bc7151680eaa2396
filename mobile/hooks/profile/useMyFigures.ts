import { useIsFocused } from '@react-navigation/native';
import type { Title } from '@reelbout/core';
import { useAppSelector } from '../../store/hooks';
import { selectCanon } from '../../store/slices/canon';
import { selectWanted } from '../../store/watch/watchlist';

const TOP_PLACES = 10;

export function useMyFigures(): { seen: number; votes: number; wanted: number; top: Title[] } {
  // While the tab is hidden, votes must cost it nothing.
  const focused = useIsFocused();
  const { entries } = useAppSelector(selectCanon, (before, after) => !focused || before === after);
  const wanted = useAppSelector((state) => selectWanted(state).length);
  const votes = entries.reduce((sum, entry) => sum + entry.votes, 0) / 2;
  const top = votes > 0 ? entries.slice(0, TOP_PLACES).map(({ title }) => title) : [];
  return { seen: entries.length, votes, wanted, top };
}
