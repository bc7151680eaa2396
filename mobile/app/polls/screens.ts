import { MyPollsScreen } from './MyPollsScreen';
import { NewPollScreen } from './NewPollScreen';
import { PollScreen } from './PollScreen';

export const pollScreens = {
  Poll: { screen: PollScreen, linking: 'poll/:pollId' },
  NewPoll: { screen: NewPollScreen, linking: 'new-poll/:titleId' },
  MyPolls: { screen: MyPollsScreen, linking: 'polls' },
};
