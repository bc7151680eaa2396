import { once } from 'node:events';
import { request } from 'node:http';
import { text } from 'node:stream/consumers';
import { gzipSync } from 'node:zlib';
import { errorBodySchema, hasBody } from '@reelbout/core';
import { expect, onTestFinished, test } from 'vitest';
import { DEMO_TITLES, toTitle } from '../../../dev/tmdb';
import { nameOfCall, nameOfFeed } from '../access/rules';
import { addMember, stackForFile } from '../support';
import { mutationsOf, ODD_JSON, oddSegments } from './oddValues';
import { newVote } from './support';

const stack = await stackForFile({ environment: { TMDB_CALLS_PER_SECOND: '1000' } });
const { features } = stack.server;
const endpoints = features.flatMap(({ routes = [] }) => routes.map(({ endpoint }) => endpoint));
const channels = features.flatMap(({ feeds = [] }) => feeds.map(({ channel }) => channel));
// The access table knows how to make a valid call to everything.
const rules = Object.values(
  import.meta.glob('../access/areas/*.ts', { eager: true, import: 'rules' }),
).flat();

/** For the lists that the access table leaves empty. */
const FULLER_BODIES = {
  'PATCH /me': () => ({ services: ['netflix'] }),
  'POST /watch/candidates': () => ({ seeds: ['movie:603'], genres: [18], services: ['netflix'] }),
  'POST /history/match': () => ({
    rows: [
      { name: 'Heat', year: 1995, type: 'film', imdbId: 'tt0000001', titleId: 'movie:1', hasNamesake: false },
    ],
  }),
  'POST /votes/batch': () => ({
    votes: [{ ...newVote(), listId: null }],
    retractions: [newVote()],
    statuses: [{ title: toTitle(DEMO_TITLES[0]), status: 'seen', updatedAt: 1 }],
  }),
};

const ODD_ENVELOPES = [
  ...[...ODD_JSON, '', '{', '\ufeff{}', Buffer.of(0xff, 0xfe, 0)].map((body) => ({ body })),
  ...[
    ...['', ';', 'text/plain', 'application/x-www-form-urlencoded', 'multipart/form-data'],
    ...[
      'multipart/form-data; boundary=x',
      'application/json; charset=utf-16',
      'application/json; charset=utf-99',
    ],
  ].map((type) => ({ headers: { 'Content-Type': type } })),
  ...['gzip', 'br', 'nonsense'].map((encoding) => ({ headers: { 'Content-Encoding': encoding } })),
  { headers: { 'Content-Encoding': 'gzip' }, body: gzipSync(' '.repeat(1_000_000)) },
];
const ODD_TOKENS = ['Bearer', 'Bearer \xff', `Basic ${'x'.repeat(5_000)}`];

/** Gives a way to run a rule as someone whom it lets in, with `spy` in place of part of their client. */
async function castFor(name, spy) {
  const rule = rules.find((each) => each.name === name);
  const owner = await addMember(stack, { private: true });
  const caller = rule.outcomes.owner === 'ok' ? owner : await addMember(stack);
  return { caller, rehearse: () => rule.attempt({ stack, owner, caller: { ...caller, ...spy } }) };
}

async function validCall(endpoint, { caller, rehearse }) {
  const valid = await rehearse();
  const keys = Object.keys(endpoint.input.shape).filter((key) => !endpoint.path.includes(`:${key}`));
  const given = { ...valid.params, ...valid.data, ...FULLER_BODIES[nameOfCall(endpoint)]?.() };
  const fields = Object.fromEntries(keys.map((key) => [key, given[key]]));
  return { token: caller.token, path: `/api${valid.url}`, fields, query: valid.params };
}

/** Each gives what to change in a valid call. */
function distortionsOf(endpoint, { fields }, seed) {
  const inPath = `/api${endpoint.path}`.split('/').flatMap((part, at) =>
    (part.startsWith(':') ? oddSegments(seed + at) : []).map((odd) => ({ path }) => ({
      path: path.split('/').with(at, odd).join('/'),
    })),
  );
  const inBody = () => [
    ...mutationsOf(fields, seed).map((mutate) => (valid) => ({ body: mutate(valid.fields) })),
    ...ODD_ENVELOPES.map((envelope) => () => envelope),
  ];
  const inQuery = () =>
    Object.keys(fields).flatMap((key) =>
      [
        ...oddSegments(seed).map((odd) => `${key}=${odd}`),
        `${key}=1&${key}=2`,
        `${key}[a]=1`,
        '__proto__=1',
      ].map((extra) => ({ query: { [key]: _replaced, ...query } }) => ({ query, extra })),
    );
  const inToken = ODD_TOKENS.map((Authorization) => () => ({ headers: { Authorization } }));
  return [...inPath, ...(hasBody(endpoint) ? inBody() : inQuery()), ...inToken];
}

async function send({ method = 'GET', path, query, extra = '', token, headers, body }) {
  const sending = request(stack.url, {
    method,
    path: `${path}?${new URLSearchParams(query)}&${extra}`,
    headers: { Authorization: `Bearer ${token}`, 'Content-Type': 'application/json', ...headers },
  });
  const [response] = await once(sending.end(body), 'response');
  const [status, answer] = [response.statusCode, await text(response)];
  const what = `${sending.path.slice(0, 200)} ${JSON.stringify(headers)?.slice(0, 100)} ${body?.slice(0, 600)}`;
  expect.soft(status, what).toBeLessThan(500);
  if (status >= 400) errorBodySchema.parse(JSON.parse(answer));
  return status;
}

test.for(endpoints.map((endpoint, seed) => [nameOfCall(endpoint), endpoint, seed]))(
  '%s never answers malformed input with a 5xx',
  async ([name, endpoint, seed]) => {
    const { method } = endpoint;
    const cast = await castFor(name, { send: async (body) => ({ body }) });
    let valid = await validCall(endpoint, cast);
    for (const distort of distortionsOf(endpoint, valid, seed)) {
      const body = hasBody(endpoint) ? JSON.stringify(valid.fields) : undefined;
      const status = await send({ ...valid, method, body, ...distort(valid) });
      // An odd value can be a valid one, and a write that worked would turn the next away as a repeat.
      if (status === 200 && method !== 'GET') valid = await validCall(endpoint, cast);
    }
    expect({}.polluted).toBeUndefined();
    await stack.server.context.pool.query('delete from rate_limits');
  },
);

test.for(['/', '/title/', '/poll/', '/join/', '/u/', '/.well-known/'])(
  'nor does a page under %s',
  async (folder) => {
    for (const odd of oddSegments(0)) await send({ path: folder + odd });
  },
);

test.for(channels.map(nameOfFeed))('%s gets a reply to anything, and never a server error', async (name) => {
  const echo = { emitWithAck: async (_event, asked) => asked, close() {} };
  const { caller, rehearse } = await castFor(name, { connect: async () => echo });
  const valid = await rehearse();
  const socket = await caller.connect();
  onTestFinished(() => socket.close());
  const requests = [...ODD_JSON, ...mutationsOf(valid, 0).map((mutate) => mutate(valid))];
  for (const json of requests.filter(({ length }) => length < 9_000)) {
    for (const event of ['watch', 'unwatch']) {
      const { error } = await socket.emitWithAck(event, JSON.parse(json));
      expect.soft(error?.code, json).not.toBe('server_error');
    }
  }
  expect(await socket.emitWithAck('watch', valid)).toEqual({});
});

test('a socket that sends nonsense, too much or too fast harms no other', async () => {
  const { uid, connect } = await addMember(stack);
  const feed = { channel: 'sync', key: uid };
  const bystander = await connect();
  onTestFinished(() => bystander.close());
  const deep = `${'['.repeat(4_000)}${']'.repeat(4_000)}`;
  for (const packet of [
    '2["error"]',
    '2["watch"]',
    '2["watch",{},7]',
    '2[7]',
    `21["watch",${deep}]`,
    '399[]',
  ])
    bystander.io.engine.write(packet);

  const tooFast = Array(500).fill(`2["watch",{"channel":"list","key":"${uid}"}]`);
  for (const packets of [['2{'], ['9'], ['2["disconnect"]'], [Buffer.of(1)], ['x'.repeat(20_000)], tooFast]) {
    const socket = await connect();
    for (const packet of packets) socket.io.engine.write(packet);
    await expect.poll(() => socket.connected).toBe(false);
  }
  expect(await bystander.emitWithAck('watch', feed)).toEqual({});
});
