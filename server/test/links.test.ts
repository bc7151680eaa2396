import { randomUUID } from 'node:crypto';
import { accountEndpoints, listEndpoints, pollEndpoints, requestFor } from '@reelbout/core';
import sharp from 'sharp';
import { describe, expect, onTestFinished, test } from 'vitest';
import { addList } from '../../dev/lists';
import { addPoll, ALIEN, THE_THING } from '../../dev/polls';
import { LOST_REEL, TORN_POSTER } from '../../dev/tmdb/oddities';
import { drawNameCard } from '../src/links/drawPoll';
import { readSettings, settingsSchema } from '../src/platform/settings';
import { addMember, stackForFile } from './support';

const FINGERPRINTS = ['AB', '0C'].map((pair) => Array(32).fill(pair).join(':'));
const MARKUP = `"><b>$& $' $\`</b>`;
const AS_TEXT = '&quot;&gt;&lt;b&gt;$&amp; $&#39; $`&lt;/b&gt;';

const stack = await stackForFile({
  environment: { APPLE_TEAM_ID: 'ABCDE12345', ANDROID_CERT_SHA256: FINGERPRINTS.join(', ').toLowerCase() },
});
const owner = await addMember(stack, { displayName: MARKUP });

async function tagsAt(path) {
  const response = await fetch(stack.url + path);
  const page = await response.text();
  expect(response.status).toBe(200);
  expect(page).not.toContain('<b>');
  expect(page.match(/<title>/g)).toHaveLength(1);
  return Object.fromEntries(
    [...page.matchAll(/<meta \w+="(.*?)" content="(.*?)"/g)].map((tag) => tag.slice(1)),
  );
}

async function pictureOf({ id }) {
  const response = await fetch((await tagsAt(`/poll/${id}`))['og:image']);
  const picture = sharp(await response.arrayBuffer());
  expect(await picture.metadata()).toMatchObject({ format: 'jpeg', width: 1200, height: 630 });
  return { picture, caching: response.headers.get('Cache-Control') };
}

describe("a poll's link", () => {
  test('names both titles, and neither the counts nor the owner', async () => {
    const { id } = await addPoll(owner);
    const before = await tagsAt(`/poll/${id}`);
    expect(before).toMatchObject({
      'og:title': 'Alien vs The Thing',
      'og:description': 'Which is better? Vote in one tap, with no account or app.',
      'og:url': `${stack.url}/poll/${id}`,
      'twitter:card': 'summary_large_image',
    });
    await owner.call(pollEndpoints.vote, { id, side: 'left' });
    expect(await tagsAt(`/poll/${id.toUpperCase()}/?from=chat`)).toEqual(before);
  });

  test('has a picture with each poster on its side', async () => {
    const poll = await addPoll(owner);
    const { picture, caching } = await pictureOf(poll);
    const thumbnail = (image) => image.resize(4, 6).removeAlpha().raw().toBuffer();
    for (const [side, left] of [266, 614].entries()) {
      const poster = await fetch(`${stack.url}/api/images/w500${poll.titles[side].posterPath}`);
      const expected = await thumbnail(sharp(await poster.arrayBuffer()));
      const drawn = await thumbnail(picture.clone().extract({ left, top: 40, width: 320, height: 480 }));
      expect(
        drawn.reduce((sum, value, at) => sum + Math.abs(value - expected[at]), 0) / drawn.length,
      ).toBeLessThan(8);
    }
    expect(caching).toBe('public, max-age=86400');
  });

  test('has a picture without posters too, kept only briefly if TMDB was down', async () => {
    await pictureOf(await addPoll(owner, LOST_REEL.id, TORN_POSTER.id));
    const poll = await addPoll(owner, 'movie:603', THE_THING);
    stack.tmdb.behave('down');
    onTestFinished(() => stack.tmdb.behave('normal'));
    expect((await pictureOf(poll)).caching).toBe('public, max-age=30');
  });

  test.for([MARKUP, 'W'.repeat(300), '千と千尋の神隠し'])(
    'fits any name on a grey card (%#)',
    async (name) => {
      expect(await sharp(await drawNameCard(name)).metadata()).toMatchObject({ width: 320, height: 480 });
    },
  );
});

test('an invite shows names as text, and nothing once it is replaced', async () => {
  const { id, inviteCode } = await addList(owner, { name: MARKUP, titleIds: [ALIEN] });
  const tags = await tagsAt(`/join/${inviteCode}`);
  expect(tags).toMatchObject({
    'og:title': `Join ${AS_TEXT}`,
    'og:description': `${AS_TEXT} invites you to rank this list together: 1 title, 1 member.`,
    robots: 'noindex',
  });
  expect((await fetch(tags['og:image'])).status).toBe(200);
  await owner.call(listEndpoints.renewInvite, { id });
  expect(await tagsAt(`/join/${inviteCode}`)).toEqual({});
});

test('a profile shows its avatar only while it is public', async () => {
  const form = new FormData();
  form.set('file', new Blob([await drawNameCard('Me')]));
  await owner.send({ ...requestFor(accountEndpoints.uploadAvatar, {}), data: form });
  const title = `${AS_TEXT} (@${owner.handle})`;
  const open = await tagsAt(`/u/@${owner.handle.toUpperCase()}`);
  expect([open['og:title'], open.robots]).toEqual([title, undefined]);
  expect((await fetch(open['og:image'])).status).toBe(200);

  await owner.call(accountEndpoints.updateMe, { private: true });
  const closed = await tagsAt(`/u/${owner.handle}`);
  expect([closed['og:title'], closed['og:image'], closed.robots]).toEqual([title, undefined, 'noindex']);
});

test('a dead link, or a suspended member, gets the plain app', async () => {
  const { handle } = await addMember(stack, { suspendedAt: new Date() });
  for (const path of [`/u/${handle}`, '/u/%00', '/u/ada.', `/poll/${randomUUID()}`, '/poll/%00', '/join/%00'])
    expect(await tagsAt(path), path).toEqual({});
  expect((await fetch(`${stack.url}/previews/poll/nothing.jpg`)).status).toBe(404);
});

describe('the app-link files', () => {
  const file = (name) => fetch(`${stack.url}/.well-known/${name}`, { redirect: 'error' });

  test('come from the settings', async () => {
    const apple = await file('apple-app-site-association');
    expect(apple.headers.get('Content-Type')).toContain('application/json');
    expect((await apple.json()).applinks.details).toEqual([
      {
        appIDs: ['ABCDE12345.app.reelbout'],
        components: [{ '/': '/poll/*' }, { '/': '/join/*' }, { '/': '/u/*' }, { '/': '/showdown' }],
      },
    ]);
    expect(await (await file('assetlinks.json')).json()).toMatchObject([
      { target: { package_name: 'app.reelbout', sha256_cert_fingerprints: FINGERPRINTS } },
    ]);
  });

  test('name a faulty setting', () => {
    expect(() =>
      readSettings(settingsSchema, { ...stack.environment, ANDROID_CERT_SHA256: 'AB:CD' }),
    ).toThrow('ANDROID_CERT_SHA256: must be 32 hex pairs');
  });
});
