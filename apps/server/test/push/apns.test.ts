import { MINUTE } from '@meetup-eta/core';
import { describeLiveView } from '@meetup-eta/wording';
import { describe, expect, it } from 'vitest';
import { alertOf, MEETUP_ID, setUpServices } from './set-up';
import { apnsError } from './stand-ins';

const formats = { locale: 'en-GB', timeZone: 'UTC' };
const starter = { kind: 'live_view_start', token: 'b2'.repeat(40), formats };
const activity = { kind: 'live_view', token: 'c3'.repeat(40), formats, meetupId: MEETUP_ID };

function liveViewOf(event, now, destName = 'Harbor Noodle Bar') {
  const meetup = { id: MEETUP_ID, destName, startsAt: now + 60 * MINUTE };
  const view = { meetup, participants: [], me: { joinedLive: false } };
  const model = describeLiveView({ view, leaveBy: null, asOf: now, now, formats });
  return { kind: 'live_view', event, model };
}

it('sends an alert that opens its meetup and replaces its own repeat', async () => {
  const { services, targets, apns, clock, dialled } = await setUpServices();
  const alert = alertOf({ kind: 'cancelled' });
  expect(await services.send(targets.apns, alert)).toEqual({ kind: 'sent' });

  expect(dialled).toEqual(['https://api.push.apple.com']);
  expect(apns.pushes).toMatchObject([
    {
      device: targets.apns.token,
      headers: {
        'apns-collapse-id': alert.notice.id,
        'apns-expiration': `${clock.now() / 1000 + 86_400}`,
      },
      payload: {
        aps: { alert: { title: 'Your meetup', body: 'The host cancelled this plan.' } },
        body: { id: alert.notice.id, meetupId: MEETUP_ID },
      },
    },
  ]);
});

it('uses the sandbox for builds from Xcode', async () => {
  const { services, targets, dialled } = await setUpServices({ APNS_ENVIRONMENT: 'Sandbox' });
  await services.send(targets.apns, alertOf());
  expect(dialled).toEqual(['https://api.sandbox.push.apple.com']);
});

it('refuses a token that is not hexadecimal, since it becomes part of a path', async () => {
  const { services } = await setUpServices();
  expect(services.accepts({ kind: 'apns', token: '..' })).toBe(false);
});

it('keeps one connection, and renews its token after 20 minutes and before 60', async () => {
  const { services, targets, apns, clock } = await setUpServices();
  const send = () => services.send(targets.apns, alertOf());
  await Promise.all([send(), send()]);
  clock.advance(20 * MINUTE);
  await send();
  clock.advance(39 * MINUTE);
  await send();

  const [first, ...later] = apns.pushes.map(({ token }) => token);
  expect(later.map((token) => token === first)).toEqual([true, true, false]);
  expect(apns.connections).toBe(1);
});

it('signs a new token when Apple calls the last one expired', async () => {
  const { services, targets, apns } = await setUpServices();
  await services.send(targets.apns, alertOf());
  apns.answerNext(apnsError(403, 'ExpiredProviderToken'));
  await services.send(targets.apns, alertOf());
  await services.send(targets.apns, alertOf());
  expect(new Set(apns.pushes.map(({ token }) => token)).size).toBe(2);
});

it('gives up when the key is not the one that Apple knows by that id', async () => {
  const { services, targets } = await setUpServices({ APNS_KEY_ID: 'ZZZZZZZZZZ' });
  expect(await services.send(targets.apns, alertOf())).toEqual({
    kind: 'give_up',
    reason: 'APNs 403 InvalidProviderToken',
  });
});

it.each([
  ...[
    ...['BadCollapseId', 'BadExpirationDate', 'BadMessageId', 'BadPriority', 'BadTopic'],
    ...['DuplicateHeaders', 'InvalidPushType', 'MissingDeviceToken', 'MissingTopic'],
    ...['PayloadEmpty', 'TopicDisallowed'],
  ].map((reason) => [400, reason, { kind: 'give_up' }]),
  ...[
    ...['BadCertificate', 'BadCertificateEnvironment', 'BadEnvironmentKeyIdInToken', 'Forbidden'],
    ...['InvalidProviderToken', 'MissingProviderToken', 'UnrelatedKeyIdInToken'],
  ].map((reason) => [403, reason, { kind: 'give_up' }]),
  [404, 'BadPath', { kind: 'give_up' }],
  [405, 'MethodNotAllowed', { kind: 'give_up' }],
  [413, 'PayloadTooLarge', { kind: 'give_up' }],
  [400, 'BadDeviceToken', { kind: 'drop_target' }],
  [400, 'DeviceTokenNotForTopic', { kind: 'drop_target' }],
  [410, 'ExpiredToken', { kind: 'drop_target' }],
  [410, 'Unregistered', { kind: 'drop_target' }],
  [400, 'IdleTimeout', { kind: 'retry', after: 10_000 }],
  [403, 'ExpiredProviderToken', { kind: 'retry', after: 10_000 }],
  [429, 'TooManyRequests', { kind: 'retry', after: MINUTE }],
  [429, 'TooManyProviderTokenUpdates', { kind: 'retry', after: MINUTE }],
  [500, 'InternalServerError', { kind: 'retry', after: 15 * MINUTE }],
  [503, 'ServiceUnavailable', { kind: 'retry', after: 15 * MINUTE }],
  [503, 'Shutdown', { kind: 'retry', after: 15 * MINUTE }],
])('answers %i %s with %o', async (status, reason, outcome) => {
  const { services, targets, apns } = await setUpServices();
  apns.answerNext(apnsError(status, reason));
  expect(await services.send(targets.apns, alertOf())).toEqual({
    ...outcome,
    reason: `APNs ${status} ${reason}`,
  });
});

describe('a Live Activity', () => {
  it('starts with its attributes, and asks for a token to be updated by', async () => {
    const { services, apns, clock } = await setUpServices();
    const start = liveViewOf('start', clock.now());
    await services.send(starter, start);

    expect(apns.pushes[0].payload.aps).toEqual({
      event: 'start',
      timestamp: clock.now() / 1000,
      'content-state': start.model,
      'stale-date': start.model.staleAt,
      'attributes-type': 'MeetupAttributes',
      attributes: { meetupId: MEETUP_ID },
      alert: { title: 'Your meetup', body: expect.any(String) },
      'input-push-token': 1,
    });
  });

  it('spends the high-priority budget only on urgent updates', async () => {
    const { services, apns, clock } = await setUpServices();
    await services.send(activity, liveViewOf('update', clock.now()));
    await services.send(activity, { ...liveViewOf('update', clock.now()), urgent: true });
    expect(apns.pushes.map(({ headers }) => headers['apns-priority'])).toEqual(['5', '10']);
  });

  it('ends with its last state and leaves the Lock Screen', async () => {
    const { services, apns, clock } = await setUpServices();
    const end = liveViewOf('end', clock.now());
    await services.send(activity, end);
    expect(apns.pushes[0].payload.aps).toMatchObject({
      event: 'end',
      'content-state': end.model,
      'dismissal-date': clock.now() / 1000,
    });
  });

  it('fits in 4 kB with the longest destination', async () => {
    const { services, clock } = await setUpServices();
    const start = liveViewOf('start', clock.now(), '👨‍👩‍👧‍👦'.repeat(120));
    expect(await services.send(starter, start)).toEqual({ kind: 'sent' });
  });

  it('goes only to the kind of token that its event needs', async () => {
    const { services, targets, dialled, clock } = await setUpServices();
    const outcomes = await Promise.all([
      services.send(activity, liveViewOf('start', clock.now())),
      services.send(starter, liveViewOf('update', clock.now())),
      services.send(targets.fcm, liveViewOf('update', clock.now())),
      services.send(activity, alertOf()),
    ]);
    expect(outcomes.map(({ kind }) => kind)).toEqual(Array(4).fill('give_up'));
    expect(dialled).toEqual([]);
  });
});
