import { endpoints } from '@meetup-eta/core';
import { expect, onTestFinished, test, vi } from 'vitest';
import { ok, outcomeOf, PLACE } from './support/person';
import { startLiveMeetup } from './support/server';

const NOW = { ...PLACE, mode: 'now' };

test('a bad meetup is refused with the field at fault, and nothing is made', async () => {
  const { host } = await startLiveMeetup(0);
  for (const [fields, culprit] of [
    [{ destLat: '51.5' }, 'destLat'],
    [{ destLon: 181 }, 'destLon'],
    [{ destName: ' \u200b' }, 'destName'],
    [{ note: 'x'.repeat(201) }, 'note'],
    [{ mode: 'scheduled' }, 'startsAt'],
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
