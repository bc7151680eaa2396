import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { useAppSelector } from '../../store/hooks';
import { selectIsMember } from '../../store/membership';

/** Goes around the tabs. Reopens an invite whose screen was lost to a restart during sign-in. */
export function WaitingInvite({ children }: { children: ReactNode }): ReactNode {
  const navigation = useNavigation();
  const focused = useIsFocused();
  const code = useAppSelector((state) => (selectIsMember(state) ? state.waitingInvite.code : null));
  useEffect(() => {
    if (code && focused) navigation.navigate('Join', { code });
  }, [code, focused, navigation]);
  return children;
}
