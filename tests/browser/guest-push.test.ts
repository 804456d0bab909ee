import { DAY, HOUR } from '@meetup-eta/core';
import { expect, it } from 'vitest';
import { sealedAlert } from '../../apps/server/src/push/services/message';
import { startBrowserWorld, untilInstalled } from '../support/browser';
import { invite } from '../support/invitations';
import { acceptInvitation, button, see } from '../support/pages';

/** A test's browser has no push service. The server turns this address down, so it calls nobody. */
function withoutPushService() {
  PushManager.prototype.subscribe = async (options) => {
    window.subscribedWith = options;
    return {
      endpoint: 'https://push.invalid/sam',
      toJSON: () => ({ keys: { p256dh: 'a', auth: 'b' } }),
    };
  };
  const { showNotification } = ServiceWorkerRegistration.prototype;
  window.raisedByPage = [];
  ServiceWorkerRegistration.prototype.showNotification = function (title, options) {
    window.raisedByPage.push(options.body);
    return showNotification.call(this, title, options);
  };
}

async function guestWithSavedPlan() {
  const world = await startBrowserWorld();
  const plan = await invite(world, { startsAt: world.clock.now() + DAY });
  const page = await world.openBrowser({ permissions: ['notifications'] });
  await page.addInitScript(withoutPushService);
  const told = page.waitForRequest(
    (request) => request.method() === 'PUT' && /push/.test(request.url()),
    { timeout: 0 },
  );
  await acceptInvitation(page, plan.code, 'Sam', 'Save plan');
  await untilInstalled(page);
  await told;
  return { ...plan, world, page };
}

/** Hands the service worker what the server would push for each unread notice. */
async function pushUnread(world, page) {
  const { profileId, secret } = await page.evaluate(() =>
    JSON.parse(localStorage['secret.identity']),
  );
  const { request } = page.context();
  const { token } = await (await request.post('/tokens', { data: { profileId, secret } })).json();
  const headers = { authorization: `Bearer ${token}` };
  const { notices } = await (await request.get('/me', { headers })).json();

  const devtools = await page.context().newCDPSession(page);
  const known = new Promise((resolve) =>
    devtools.on(
      'ServiceWorker.workerRegistrationUpdated',
      ({ registrations: [first] }) => first && resolve(first),
    ),
  );
  await devtools.send('ServiceWorker.enable');
  const { registrationId } = await known;
  for (const notice of notices) {
    const data = JSON.stringify(sealedAlert({ notice, meetupName: 'Harbor Noodle Bar' }));
    await devtools.send('ServiceWorker.deliverPushMessage', {
      origin: world.url,
      registrationId,
      data,
    });
  }
}

const showing = (page) =>
  page.evaluate(async () => {
    const notifications = await (await navigator.serviceWorker.ready).getNotifications();
    return notifications.map(({ body }) => body).sort();
  });

it('pushes show with the app closed, and its inbox does not raise them again', async () => {
  const { world, page, mara, id } = await guestWithSavedPlan();
  expect(await page.evaluate(() => window.subscribedWith)).toEqual({
    userVisibleOnly: true,
    applicationServerKey: mara.client.server.info.webPushKey,
  });

  await page.goto('/health');
  await mara.client.meetups.edit(id, { note: 'Upstairs' });
  await world.advance(DAY - HOUR);
  await pushUnread(world, page);
  await expect
    .poll(() => showing(page))
    .toEqual([expect.stringMatching(/live/), expect.stringMatching(/note/)]);

  await page.goto(`/meetup/${id}`);
  await see(button(page, 'Join now'));
  // This one is not pushed, and comes after the two that were.
  await mara.client.meetups.edit(id, { startsAt: world.clock.now() + HOUR / 2 });
  const raised = () => page.evaluate(() => window.raisedByPage);
  await expect.poll(raised).toContain('The host changed the time.');
  expect(await raised()).toHaveLength(1);
});
