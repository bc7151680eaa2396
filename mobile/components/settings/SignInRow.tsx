import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useAppSelector } from '../../store/hooks';
import { selectNeedsProfile } from '../../store/membership';
import { Row } from '../ui';

/** Stands in for rows that only a member has. */
export function SignInRow({ detail }: { detail: string }): ReactNode {
  const navigation = useNavigation();
  const label = useAppSelector(selectNeedsProfile) ? 'Set up profile' : 'Sign in';
  return (
    <Row icon="log-in-outline" label={label} detail={detail} onPress={() => navigation.navigate('SignIn')} />
  );
}
