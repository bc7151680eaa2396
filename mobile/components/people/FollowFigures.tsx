import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useMyCounts } from '../../hooks/people/useMyCounts';
import { useAppSelector } from '../../store/hooks';
import { selectUser } from '../../store/slices/session';
import { Figures } from '../profile/Figures';

interface Props {
  handle: string;
  counts: { followers: number; following: number };
}

export function FollowFigures({ handle, counts }: Props): ReactNode {
  const { dispatch } = useNavigation();
  const open = (list: string) => (): void => dispatch(StackActions.push('Follows', { handle, list }));
  return (
    <Figures
      figures={[
        { label: 'Followers', singular: 'Follower', count: counts.followers, onPress: open('followers') },
        { label: 'Following', count: counts.following, onPress: open('following') },
      ]}
    />
  );
}

export function MyFollowFigures(): ReactNode {
  const handle = useAppSelector(selectUser)?.handle;
  const counts = useMyCounts();
  return handle && counts ? <FollowFigures handle={handle} counts={counts} /> : null;
}
