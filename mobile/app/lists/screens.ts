import { JoinScreen } from './JoinScreen';
import { ListAddScreen } from './ListAddScreen';
import { ListScreen } from './ListScreen';
import { ListsScreen } from './ListsScreen';
import { ListVoteScreen } from './ListVoteScreen';
import { TogetherScreen } from './TogetherScreen';

export const listScreens = {
  Join: { screen: JoinScreen, linking: 'join/:code' },
  List: { screen: ListScreen, linking: 'lists/:id' },
  ListAdd: { screen: ListAddScreen, linking: 'lists/:id/add' },
  Lists: { screen: ListsScreen, linking: 'lists' },
  ListVote: { screen: ListVoteScreen, linking: 'lists/:id/vote' },
  Together: { screen: TogetherScreen, linking: 'lists/:id/tonight' },
};
