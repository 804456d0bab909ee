import { describe, expect, it } from 'vitest';
import { PUSH_TIMEOUT } from '../../src/push/services';
import { alertOf, setUpServices } from './set-up';

describe.each(['apns', 'fcm', 'web'])('%s', (kind) => {
  it('gives up waiting on a silent service, and gets through the next time', async () => {
    const { services, targets, clock, [kind]: service } = await setUpServices();
    service.answerNext('silence');
    const attempt = services.send(targets[kind], alertOf());
    await expect.poll(() => service.requests).toBe(1);
    clock.advance(PUSH_TIMEOUT);

    expect(await attempt).toMatchObject({ kind: 'retry', after: 10_000 });
    expect(await services.send(targets[kind], alertOf())).toEqual({ kind: 'sent' });
    expect(service.connections).toBeGreaterThan(1);
  });

  it('retries when the service hangs up, with a reason that names no address', async () => {
    const { services, targets, [kind]: service } = await setUpServices();
    service.answerNext('hang up');

    expect(await services.send(targets[kind], alertOf())).toEqual({
      kind: 'retry',
      after: 10_000,
      reason: `No connection for a ${kind} target`,
    });
    expect(await services.send(targets[kind], alertOf())).toEqual({ kind: 'sent' });
  });

  it('retries when nothing is listening', async () => {
    const { services, targets, [kind]: service } = await setUpServices();
    service.close();
    expect(await services.send(targets[kind], alertOf())).toMatchObject({ kind: 'retry' });
  });

  it('hands back an attempt that is under way at closing', async () => {
    const { services, targets, [kind]: service } = await setUpServices();
    service.answerNext('silence');
    const attempt = services.send(targets[kind], alertOf());
    await expect.poll(() => service.requests).toBe(1);
    services.close();
    expect(await attempt).toMatchObject({ kind: 'retry' });
  });
});

it.each(['apns', 'fcm'])('%s never carries what anyone typed', async (kind) => {
  const { services, targets, [kind]: service } = await setUpServices();
  const alert = alertOf({ kind: 'cant_make_it', displayName: 'MARKER' }, 'MARKER dinner');
  await services.send(targets[kind], alert);

  const carried = JSON.stringify(service.pushes);
  expect(carried).toContain("Someone can't make it.");
  expect(carried).not.toContain('MARKER');
});

it("accepts only browsers until a vendor's keys are set", async () => {
  const { services, targets, dialled } = await setUpServices({
    APNS_KEY_FILE: '',
    APNS_KEY_ID: '',
    APNS_TEAM_ID: '',
    APNS_BUNDLE_ID: '',
    FCM_SERVICE_ACCOUNT_FILE: '',
  });
  expect(Object.values(targets).filter(services.accepts)).toEqual([targets.web]);
  expect(await services.send(targets.apns, alertOf())).toMatchObject({ kind: 'give_up' });
  expect(dialled).toEqual([]);
});
