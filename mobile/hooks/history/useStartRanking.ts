import { useNavigation } from '@react-navigation/native';
import { useAppStore } from '../../store/hooks';
import { importClosed, selectDoubtCount, selectWaitingCount } from '../../store/slices/importJob';
import { onboardingFinished } from '../../store/slices/onboarding';

/** Goes to Rank, past onboarding. An import with nothing left to do is put away. */
export function useStartRanking(): () => void {
  const navigation = useNavigation();
  const { dispatch, getState } = useAppStore();
  return () => {
    navigation.reset({ routes: [{ name: 'Tabs', params: { screen: 'Rank' } }] });
    dispatch(onboardingFinished());
    if (selectDoubtCount(getState()) + selectWaitingCount(getState()) === 0) dispatch(importClosed());
  };
}
