import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useAppStore } from '../../store/hooks';
import { selectIsMember } from '../../store/membership';
import { promptShown } from '../../store/slices/signInPrompt';

/**
 * Runs a member's action at once. A guest is shown `reason`, a sentence such as "Sign in to follow
 * Ada.", and after signing in is brought back to this screen, where the action then runs.
 */
export function useRequireMember(): (reason: string, action: () => void) => void {
  const navigation = useNavigation();
  const store = useAppStore();
  return useCallback(
    (reason, action) => {
      if (selectIsMember(store.getState())) action();
      else store.dispatch(promptShown({ reason, action, openSignIn: () => navigation.navigate('SignIn') }));
    },
    [navigation, store],
  );
}
