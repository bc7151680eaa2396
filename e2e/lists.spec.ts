import { accountEndpoints, listEndpoints as calls, syncEndpoints, titleEndpoints } from '@reelbout/core';
import { addFullList } from '../dev/fullList';
import { addList, rankInList, voteInList } from '../dev/lists';
import { toTitle } from '../dev/tmdb';
import { field, signInAs } from './support/accounts';
import { expect, test } from './support/fixtures';
import { inspect } from './support/inspect';
import { addFriends, FILM_IDS, FILMS, heading, openTab, pickLeft } from './support/listSteps';
import { button, cutServer, shownPair, text } from './support/steps';

const row = (page, part) => page.getByRole('button', { name: part });
const markSeen = (member, titles) =>
  member.call(syncEndpoints.push, {
    statuses: titles.map((title) => ({ title: toTitle(title), status: 'seen', updatedAt: 1 })),
  });
const countVotes = async (member, id) => (await member.attempt(calls.myVotes, { id })).body.votes?.length;

async function addRankedList(stack) {
  const friends = await addFriends(stack);
  const list = await addList(friends[0], {
    name: 'Friday film club',
    kind: 'film',
    titleIds: FILM_IDS,
    members: friends.slice(1),
  });
  for (const [place, order] of ['01234', '01234', '12340'].entries())
    await rankInList(
      friends[place],
      list.id,
      [...order].map((slot) => FILM_IDS[slot]),
    );
  return { list, friends };
}

test("acceptance 9: an invited member joins, and their vote changes the owner's screen", async ({
  page,
  stack,
  newDevice,
}) => {
  const [ada, bruno] = await addFriends(stack);
  await signInAs(page, stack, ada);
  await openTab(page, 'Profile');
  await button(page, 'Shared lists').click();
  await expect(heading(page, 'Rank together')).toBeVisible();
  await inspect(page, 'lists-empty');
  await button(page, 'New list').click();
  await button(page, 'Create list').click();
  await expect(text(page, "This can't be empty.")).toBeVisible();
  await page.getByRole('radio', { name: 'Films' }).click();
  await field(page, 'List name').fill('Friday film club');
  await inspect(page, 'list-new');
  await button(page, 'Create list').click();
  await expect(heading(page, 'Nothing to rank yet')).toBeVisible();
  await inspect(page, 'list-empty');

  await button(page, 'Find titles').click();
  for (const { name } of FILMS.slice(0, 3)) {
    await page.getByRole('searchbox').fill(name);
    await button(page, `Add ${name}`).click();
  }
  await inspect(page, 'list-add');
  await button(page, 'Done').click();
  await expect(row(page, 'No votes yet')).toHaveCount(3);
  await button(page, 'Invite').click();
  const link = await page.getByTestId('invite-link').textContent();
  await inspect(page, 'list-invite');
  await button(page, 'Close').click();

  const brunos = await newDevice();
  await signInAs(brunos, stack, bruno);
  await brunos.goto(link);
  await expect(text(page, '2 members')).toBeVisible();
  await button(brunos, 'Vote').click();
  const [winner, loser] = await pickLeft(brunos);
  await inspect(brunos, 'list-vote');
  await expect(row(page, `1. ${winner}, score 1631, 1 of 2 voted, Bruno Salgado #1`)).toBeVisible();
  await expect(row(page, `2. ${loser}, score 1369`)).toBeVisible();
  await button(brunos, 'Done').click();
  await expect(row(brunos, `1. ${winner}, score 1631, 1 of 2 voted, You #1`)).toBeVisible();

  await brunos.goto(link);
  await expect(row(brunos, 'You #1')).toBeVisible();
  await button(brunos, 'Back').click();
  await openTab(brunos, 'Profile');
  await button(brunos, 'Shared lists').click();
  await expect(row(brunos, /Friday film club.*2 members/)).toBeVisible();
  await inspect(brunos, 'lists');
});

test("a list shows each member's rank, disagreement and agreement, and slides into a new order", async ({
  page,
  stack,
}) => {
  const { list, friends } = await addRankedList(stack);
  await signInAs(page, stack, friends[0]);
  await page.goto(`/lists/${list.id}`);
  await expect(row(page, 'disagreement')).toHaveCount(1);
  await inspect(page, 'list');
  await row(page, 'disagreement').click();
  await expect(page.getByRole('listitem')).toHaveText([/You#1/, /Bruno Salgado#1/, /Chloé Marchand#6/]);
  await inspect(page, 'list-title');
  await button(page, 'Remove').click();
  await expect(text(page, '5 films')).toBeVisible();
  await button(page, 'Put back').click();
  await expect(row(page, 'disagreement')).toHaveCount(1);

  await page.evaluate(() => document.addEventListener('animationstart', () => (document.title = 'Slid')));
  await voteInList(friends[1], list.id, FILM_IDS[5], FILM_IDS[0]);
  await expect(row(page, `1. ${FILMS[5].name}, score`)).toBeVisible();
  await expect(page).toHaveTitle('Slid');

  await openTab(page, 'Agreement');
  await expect(heading(page, 'Where you agree most')).toBeVisible();
  await expect(row(page, 'disagreement')).toHaveCount(1);
  await inspect(page, 'list-agreement');
});

test('Undo takes a vote back, and an unseen title is not asked about again', async ({ page, stack }) => {
  const [ada] = await addFriends(stack);
  const { id } = await addList(ada, { titleIds: FILM_IDS.slice(0, 3) });
  await signInAs(page, stack, ada);
  await page.goto(`/lists/${id}`);
  await button(page, 'Vote').click();
  const pair = await pickLeft(page);
  await expect.poll(() => countVotes(ada, id)).toBe(1);
  await button(page, 'Undo').click();
  await expect.poll(() => countVotes(ada, id)).toBe(0);
  expect(await shownPair(page)).toEqual(pair);

  await button(page, "Haven't seen it").click();
  await button(page, `Haven't seen ${pair[0]}`).click();
  await expect(button(page, `Pick ${pair[0]}`)).toBeHidden();
  await pickLeft(page);
  await expect(heading(page, "That's the only pair")).toBeVisible();
  await inspect(page, 'list-vote-done');
  await button(page, 'Done').click();
  await row(page, `${pair[0]}, No votes yet`).click();
  await expect(page.getByRole('listitem')).toHaveText(/Not seen/);
  await button(page, "I've seen it").click();
  await expect(page.getByRole('listitem')).toHaveText(/No vote yet/);
});

test('a list made, filled and voted on offline survives a restart, and then syncs', async ({
  page,
  stack,
}) => {
  const [ada] = await addFriends(stack);
  await markSeen(ada, FILMS.slice(0, 4));
  await signInAs(page, stack, ada);
  await shownPair(page);
  const reconnect = await cutServer(page);
  await openTab(page, 'Profile');
  await button(page, 'Shared lists').click();
  await button(page, 'New list').click();
  await field(page, 'List name').fill('On the train');
  await button(page, 'Create list').click();
  await button(page, 'Add titles').click();
  await openTab(page, 'My canon');
  await button(page, 'Add my top 4').click();
  await inspect(page, 'list-add-canon');
  await button(page, 'Done').click();
  await button(page, 'Vote').click();
  for (let vote = 0; vote < 3; vote++) await pickLeft(page);
  await button(page, 'Done').click();
  await inspect(page, 'list-offline');

  await page.reload();
  await expect(text(page, "You're offline")).toBeVisible();
  await expect(text(page, '5 changes will sync')).toBeVisible();
  await reconnect();
  await expect(button(page, /^1\. .*You #1$/).first()).toBeVisible({ timeout: 60_000 });
  await expect.poll(() => countVotes(ada, page.url().split('/').pop())).toBe(3);

  await cutServer(page);
  await page.reload();
  await expect(text(page, "You're offline")).toBeVisible();
  await expect(button(page, /^1\. /).first()).toBeVisible();
});

test('Tonight, together picks for those who are here, and prefers my services', async ({ page, stack }) => {
  const { list, friends } = await addRankedList(stack);
  const [ada] = friends;
  await signInAs(page, stack, ada);
  await page.goto(`/lists/${list.id}`);
  await button(page, 'Tonight, together').click();
  await inspect(page, 'together-who');
  await button(page, 'Pick for us').click();
  await expect(heading(page, FILMS[1].name)).toBeVisible();
  await expect(text(page, 'Nobody here ranks it below #2')).toBeVisible();
  await button(page, 'Another').click();
  await expect(heading(page, FILMS[2].name)).toBeVisible();

  await button(page, '3 here').click();
  await page.getByRole('checkbox', { name: 'Chloé Marchand' }).click();
  await button(page, 'Pick for us').click();
  await expect(heading(page, FILMS[0].name)).toBeVisible();
  await expect(text(page, 'Everyone here ranks it #1')).toBeVisible();

  const [favourite, ...rest] = (await ada.call(titleEndpoints.lookup, { ids: FILM_IDS.slice(0, 5) })).titles;
  const service = rest
    .flatMap(({ offers }) => offers.stream)
    .find(({ id }) => !favourite.offers.stream.some((other) => other.id === id));
  await ada.call(accountEndpoints.updateMe, { services: [service.id], country: 'US' });
  await expect(text(page, /^On your services$/)).toBeVisible();
  await expect(heading(page, FILMS[0].name)).toBeHidden();
  await inspect(page, 'together');
});

test('a list of 50 members and 300 titles stays readable, and turns the next guest away', async ({
  page,
  stack,
}) => {
  test.slow();
  const { list, members } = await addFullList(stack, 300, 'The Wednesday night cinematheque society');
  await page.goto(`/join/${list.inviteCode}`);
  await expect(heading(page, 'This list is full')).toBeVisible();
  await inspect(page, 'join-full');

  await signInAs(page, stack, members[0]);
  await page.goto(`/lists/${list.id}`);
  await expect(button(page, /^1\. .* of 50 voted/)).toBeVisible();
  await inspect(page, 'list-full');
  expect(await button(page, /^\d+\. /).count()).toBeLessThan(60);
  await button(page, /^1\. /).click();
  await expect(page.getByRole('listitem')).toHaveCount(50);
  await inspect(page, 'list-full-title');
});
