import { readdirSync } from 'node:fs';
import path from 'node:path';
import { pollEndpoints, syncEndpoints, titleEndpoints } from '@reelbout/core';
import { screen, waitFor, within } from '@testing-library/react-native';
import { v4 as uuid } from 'uuid';
import { addList } from '../../../dev/lists';
import { Skeleton } from '../../components/ui';
import { launchApp } from './support/app';
import { addMember, launchAsMember } from './support/members';
import { launchByLink } from './support/system';

const APP_FOLDER = path.join(__dirname, '../../app');
const SCREENS = readdirSync(APP_FOLDER, { recursive: true })
  .filter((file) => file.endsWith('screens.ts'))
  .flatMap((file) => Object.entries(jest.requireActual(path.join(APP_FOLDER, file))))
  .flatMap(([name, group]) => (name.endsWith('Screens') ? Object.entries(group) : []));

let member, params;
beforeAll(async () => {
  member = await addMember();
  const titles = (await member.call(titleEndpoints.wellKnown, {})).titles.slice(0, 5);
  const statuses = ['seen', 'seen', 'seen', 'want', 'dismissed'];
  await member.call(syncEndpoints.push, {
    statuses: titles.map((title, index) => ({ title, status: statuses[index], updatedAt: 1 })),
  });
  const titleIds = titles.map(({ id }) => id);
  const list = await addList(member, { titleIds });
  const poll = await member.call(pollEndpoints.create, {
    id: uuid(),
    leftId: titleIds[0],
    rightId: titleIds[1],
  });
  params = {
    id: list.id,
    pollId: poll.id,
    titleId: titleIds[0],
    handle: member.handle,
    code: 'nosuchcode',
    list: 'followers',
    section: 'trending',
  };
});

it.each(SCREENS)('%s opens from its link and loads', async (route, { screen: Screen, linking }) => {
  launchByLink(`reelbout://${linking.replace(/:(\w+)(\(.*\))?/g, (_part, name) => params[name])}`);
  await (route === 'SignIn' ? launchApp() : launchAsMember(member));
  // A screen that throws is taken out by its error boundary.
  await waitFor(() =>
    expect(within(screen.UNSAFE_getByType(Screen)).UNSAFE_queryAllByType(Skeleton).length).toBe(0),
  );
  expect(await screen.findByRole('button', { name: 'Back' })).toBeVisible();
});
