import { useNavigation } from '@react-navigation/native';
import type { Title } from '@reelbout/core';
import { useAppDispatch } from '../../store/hooks';
import { showToast } from '../../store/slices/toast';

/** Offers Rank now for a title just marked as seen, without leaving the screen. */
export function useRankOffer(): (title: Title) => void {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  return ({ id, name }) => {
    const action = { label: 'Rank now', onPress: () => navigation.navigate('RankNow', { titleId: id }) };
    dispatch(showToast({ text: `${name} joined your canon.`, action }));
  };
}
