import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useAppDispatch } from '../../store/hooks';
import { actAsMember } from '../../store/slices/signInPrompt';

/**
 * Runs a member's action at once. A guest is shown `reason`, a sentence such as "Sign in to follow
 * Ada.", and after signing in is brought back to this screen, where the action then runs.
 */
export function useRequireMember(): (reason: string, action: () => void) => void {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  return useCallback(
    (reason, action) =>
      dispatch(actAsMember({ reason, action, openSignIn: () => navigation.navigate('SignIn') })),
    [dispatch, navigation],
  );
}
