import { healthEndpoint } from '@reelbout/core';
import { sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { createClient } from '../../dev/client';
import { clientOf } from '../src/platform/client';
import { createLimit } from '../src/platform/limits';
import { createLogger } from '../src/platform/logger';
import { readSettings, settingsSchema } from '../src/platform/settings';
import { addMember, stackForFile } from './support';

const stack = await stackForFile();
const post = (body) =>
  fetch(`${stack.url}/api/health`, { method: 'POST', headers: { 'content-type': 'application/json' }, body });

describe('settings', () => {
  it('names every missing or faulty one, without its value', () => {
    const read = () => readSettings(settingsSchema, { AUTH_SECRET: 'hunter2', SMTP_URL: '' });
    expect(read).toThrow(
      /DATABASE_URL: missing[^]*AUTH_SECRET: must have at least 32[^]*SMTP_URL: missing[^]*TMDB_TOKEN: missing/,
    );
    expect(read).not.toThrow(/hunter2/);
  });
});

describe('HTTP', () => {
  it('is healthy, with a referrer policy that YouTube accepts', async () => {
    const response = await fetch(`${stack.url}/api/health`);
    expect(response.status).toBe(200);
    expect(response.headers.get('referrer-policy')).toBe('strict-origin-when-cross-origin');
  });

  it.each([
    ['an unknown call', '{}', 404, 'not_found'],
    ['broken JSON', '{', 400, 'bad_request'],
    ['a huge body', JSON.stringify({ text: 'x'.repeat(600_000) }), 413, 'too_large'],
  ])('refuses %s in the one error shape', async (_name, body, status, code) => {
    const response = await post(body);
    expect(response.status).toBe(status);
    expect(await response.json()).toEqual({ error: { code, message: expect.any(String) } });
  });

  it.each([
    ['/title/movie:603', '*/*', 200],
    ['/title/movie%3A603', '*/*', 200],
    ['/title/movie:603.', 'text/html', 200],
    ['/_expo/static/js/gone.js', '*/*', 404],
    ['/api/nothing', 'text/html', 404],
  ])('answers %s, asked for as %s, with %i', async (path, accept, status) => {
    const response = await fetch(stack.url + path, { headers: { accept } });
    expect(response.status).toBe(status);
    expect((await response.text()).includes('<title>')).toBe(status === 200);
  });

  it('takes a member’s token and refuses an unknown one', async () => {
    const member = await addMember(stack);
    expect((await member.attempt(healthEndpoint, {})).status).toBe(200);
    expect((await createClient(stack.url, 'unknown').attempt(healthEndpoint, {})).status).toBe(401);
  });
});

describe('sockets', () => {
  it('refuse an unknown token and an unknown channel', async () => {
    await expect(createClient(stack.url, 'unknown').connect()).rejects.toThrow('Sign in');
    const socket = await stack.guest.connect();
    expect(await socket.emitWithAck('watch', { channel: 'nothing', key: 'x' })).toMatchObject({
      error: { code: 'not_found' },
    });
    socket.close();
  });
});

describe('limits', () => {
  it('count each key apart, and say how long to wait', async () => {
    const limit = createLimit(stack.server.context, {
      name: 'test',
      count: 1,
      perSeconds: 600,
      refusal: 'Too many.',
    });
    await limit('a');
    await limit('b');
    await expect(limit('a')).rejects.toThrow('Too many. Try again in 10 minutes.');
  });

  it.each([
    ['2001:db8:0:1::7', '2001:DB8::1:aaaa:bbbb:cccc:dddd', true],
    ['2001:db8:0:1::7', '2001:db8:0:2::7', false],
    ['::ffff:192.0.2.1', '192.0.2.1', true],
    ['::ffff:192.0.2.1', '::ffff:192.0.2.2', false],
  ])('count %s and %s as one client: %s', (ip, other, same) => {
    expect(clientOf({ ip }) === clientOf({ ip: other })).toBe(same);
  });
});

describe('logs', () => {
  it('leave out the parameters of a failed query', async () => {
    const lines = [];
    const err = await stack.server.context.db
      .execute(sql`select ${'ada@example.com'} from nowhere`)
      .catch((error) => error);
    createLogger('error', { write: (line) => lines.push(line) }).error({ err }, 'failed');
    expect(lines.join()).toContain('nowhere');
    expect(lines.join()).not.toContain('ada@example.com');
  });
});
