import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { PollPage } from '../../components/polls/PollPage';
import { usePoll } from '../../hooks/polls/usePoll';
import { useIsInView } from '../../hooks/useIsInView';

export function PollScreen({ route }: StaticScreenProps<{ pollId: string }>): ReactNode {
  const navigation = useNavigation();
  const polling = usePoll(route.params.pollId, {
    openSignIn: () => navigation.navigate('SignIn'),
    hidden: !useIsInView(),
  });
  return <PollPage {...polling} onRankOwn={() => navigation.reset({ routes: [{ name: 'Welcome' }] })} />;
}
