import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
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
        { label: 'Followers', count: counts.followers, onPress: open('followers') },
        { label: 'Following', count: counts.following, onPress: open('following') },
      ]}
    />
  );
}
