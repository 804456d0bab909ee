import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { DAY, endpoints } from '@meetup-eta/core';
import { expect, onTestFinished, test, vi } from 'vitest';
import { iso, ok, outcomeOf, PLACE } from './support/person';
import { startLiveMeetup } from './support/server';

const NOW = { ...PLACE, mode: 'now' };

/** Sends a body in chunks, with headers that `fetch` would add to or refuse. */
async function stream({ server, token }, method, path, body, headers) {
  const sending = request(server.url + path, {
    method,
    headers: { authorization: `Bearer ${token}`, 'transfer-encoding': 'chunked', ...headers },
  });
  const [answer] = await once(sending.end(body), 'response');
  return { status: answer.statusCode, body: await json(answer).catch(() => undefined) };
}

test('a bad meetup is refused with the field at fault, and nothing is made', async () => {
  const { host } = await startLiveMeetup(0);
  for (const [fields, culprit] of [
    [{ destLat: '51.5' }, 'destLat'],
    [{ destLon: 181 }, 'destLon'],
    [{ destName: ' \u200b' }, 'destName'],
    [{ note: 'x'.repeat(201) }, 'note'],
    [{ mode: 'scheduled' }, 'startsAt'],
    [{ mode: 'scheduled', startsAt: null }, 'startsAt'],
    [{ mode: 'scheduled', startsAt: '2027-01-09T19:00' }, 'startsAt'],
    [{ timeZone: 'Mars/Olympus' }, 'timeZone'],
    [{ myLat: 51.5 }, 'myLat'],
  ]) {
    const answer = await host.call('POST', '/meetups', { ...NOW, ...fields });
    expect(outcomeOf(answer)).toBe('400 invalid_request');
    expect(answer.body.error.message).toContain(culprit);
  }
  expect((await host.me()).meetups).toHaveLength(1);
});

test('null for what is left out, and an id in capitals, mean the same as the usual forms', async () => {
  const { host, meetup } = await startLiveMeetup(0);
  const leftOut = { destAddress: null, title: null, note: null, startsAt: null, timeZone: null };
  const { timeZone, startsAt } = meetup;
  const made = ok(await host.call('POST', '/meetups', { ...NOW, ...leftOut }));
  expect(made.meetup).toMatchObject({ timeZone, startsAt });
  expect(ok(await host.get({ id: meetup.id.toUpperCase() })).meetup.id).toBe(meetup.id);
});

test('a notice is cleared by its id in capitals', async () => {
  const { host, guest, meetup } = await startLiveMeetup();
  ok(await host.edit(meetup, { note: 'Side door' }));
  const ids = (await guest.me()).notices.map(({ id }) => id.toUpperCase());
  expect(ids).toHaveLength(1);
  ok(await guest.call('POST', '/me/notices/clear', { ids }));
  expect((await guest.me()).notices).toEqual([]);
});

test('a body that cannot be read gets a clear error', async () => {
  const { host } = await startLiveMeetup(0);
  const post = (body, headers) => host.call('POST', '/meetups', body, headers);
  expect((await post('{"destName":')).body.error.message).toContain('not valid JSON');
  expect((await post(NOW, { 'content-type': 'text/plain' })).body.error.message).toContain(
    'Content-Type',
  );
  expect(outcomeOf(await post(NOW, { 'content-encoding': 'gzip' }))).toBe('400 invalid_request');
  expect(outcomeOf(await post(`${'['.repeat(30_000)}${']'.repeat(30_000)}`))).toBe(
    '400 invalid_request',
  );
  expect(outcomeOf(await post({ ...NOW, note: 'x'.repeat(1_000_000) }))).toBe('413 too_large');
  for (const id of ['%E0%A4%A', 'x', '%00']) {
    expect(outcomeOf(await host.get({ id }))).toBe('400 invalid_request');
  }
});

test('a body in chunks needs its type too, unless it is empty', async () => {
  const { host, meetup } = await startLiveMeetup(0);
  const edit = await stream(host, 'PATCH', `/meetups/${meetup.id}`, '{"note":"Back door"}');
  expect(outcomeOf(edit)).toBe('400 invalid_request');
  expect(edit.body.error.message).toContain('Content-Type');
  expect(outcomeOf(await stream(host, 'POST', `/meetups/${meetup.id}/end`, ''))).toBe('204');
});

test('text in another encoding is refused, not garbled', async () => {
  const { host } = await startLiveMeetup(0);
  const body = Buffer.from('{"displayName":"José"}', 'latin1');
  const answer = await stream(host, 'PATCH', '/me', body, { 'content-type': 'application/json' });
  expect(outcomeOf(answer)).toBe('400 invalid_request');
  expect(answer.body.error.message).toContain('UTF-8');
});

test("an offer of HTTP/2, as Java's client makes, is passed over", async () => {
  const { host } = await startLiveMeetup(0);
  const answer = await stream(host, 'POST', '/meetups', JSON.stringify(NOW), {
    'content-type': 'application/json',
    connection: 'Upgrade, HTTP2-Settings',
    upgrade: 'h2c',
  });
  expect(ok(answer).meetup).toMatchObject(NOW);
});

test('a time is read however a script writes its offset, and refused without one', async () => {
  const { server, host, meetup } = await startLiveMeetup(0);
  const day = iso(server.clock.now() + 3 * DAY).slice(0, 10);
  for (const time of ['T17:00Z', 'T19:00+02:00', 'T13:30:00-0330', ' 19:00:00.000000+02']) {
    const { startsAt } = ok(await host.edit(meetup, { startsAt: day + time })).meetup;
    expect(startsAt, time).toBe(`${day}T17:00:00.000Z`);
  }
  for (const startsAt of [day, `${day}T19:00:00`, '2027-02-30T19:00Z']) {
    expect((await host.edit(meetup, { startsAt })).body.error.message).toContain('offset');
  }
});

test('a token is refused whatever stands for the name of its key', async () => {
  const { server } = await startLiveMeetup(0);
  const header = Buffer.from('{"alg":"HS256","kid":{"toString":1}}').toString('base64url');
  const authorization = `Bearer ${header}.e30.AAAA`;
  expect((await server.call('GET', '/me', undefined, { authorization })).status).toBe(401);
});

test('text that is far too long is refused before any work is done on it', async () => {
  const { server } = await startLiveMeetup(0);
  const normalize = vi.spyOn(String.prototype, 'normalize');
  onTestFinished(() => normalize.mockRestore());
  const stacked = `a${'\u0301\u0316'.repeat(15_000)}`;
  for (const answer of [
    await server.call('POST', '/identities', { displayName: stacked, avatarId: 0 }),
    await server.preview({ code: stacked }),
  ]) {
    expect(outcomeOf(answer)).toBe('400 invalid_request');
  }
  expect(normalize.mock.contexts.filter(({ length }) => length > 1000)).toHaveLength(0);
});

test('every call refuses a field that it does not know', async () => {
  const { host, guest, meetup } = await startLiveMeetup();
  const before = await host.me();
  for (const [name, { method, path }] of Object.entries(endpoints)) {
    if (method === 'GET') continue;
    const address = path.replace(':id', meetup.id).replace(':profileId', guest.profileId);
    expect(outcomeOf(await host.call(method, address, { lat: 51.5 })), name).toBe(
      '400 invalid_request',
    );
  }
  expect(await host.me()).toEqual(before);
});

test('text is stored as text, at its full length in emoji', async () => {
  const { host } = await startLiveMeetup(0);
  const texts = { title: `'); drop table meetups; --<b>`, note: '👨‍👩‍👧‍👦'.repeat(200) };
  const meetup = await host.hostNow({ ...texts, destName: 'A\0B\r\nC' });
  expect((await host.view(meetup)).meetup).toMatchObject({ ...texts, destName: 'A B C' });
});

test('the poles and the date line are places like any other', async () => {
  const { host, meetup } = await startLiveMeetup(0);
  for (const [destLat, destLon] of [
    [90, 180],
    [-90, -180],
    [0, 0],
  ]) {
    expect(ok(await host.edit(meetup, { destLat, destLon })).meetup).toMatchObject({
      destLat,
      destLon,
    });
  }
});

test("every answer carries the server's time, and none may be cached", async () => {
  const { server, host } = await startLiveMeetup(0);
  for (const { headers } of [await host.call('GET', '/me'), await server.call('GET', '/me')]) {
    expect(headers.get('server-time')).toBe(`${server.clock.now()}`);
    expect(headers.get('cache-control')).toBe('no-store');
  }
});
