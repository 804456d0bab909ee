import { generateKeyPairSync } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { connect } from 'node:http2';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { startApns } from './apns';
import { startFcm } from './fcm';
import { startWebPush, WEB_PUSH_ORIGIN } from './web-push';

export { apnsError } from './apns';
export { fcmError } from './fcm';

export const APPLE = {
  ...generateKeyPairSync('ec', { namedCurve: 'P-256' }),
  keyId: 'ABC123DEFG',
  teamId: 'DEF123GHIJ',
  bundleId: 'com.example.meetupeta',
};

const GOOGLE = {
  ...generateKeyPairSync('rsa', { modulusLength: 2048 }),
  email: 'sender@meetup-test.iam.gserviceaccount.com',
  projectId: 'meetup-test',
};

/** The settings of a server that has both vendors' keys, saved as the vendors hand them out. */
export function pushEnvironment() {
  const folder = mkdtempSync(join(tmpdir(), 'push-keys-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const pem = ({ privateKey }) => privateKey.export({ type: 'pkcs8', format: 'pem' });
  const account = {
    type: 'service_account',
    project_id: GOOGLE.projectId,
    client_email: GOOGLE.email,
    private_key: pem(GOOGLE),
  };
  writeFileSync(join(folder, 'AuthKey.p8'), pem(APPLE));
  writeFileSync(join(folder, 'account.json'), JSON.stringify(account));
  return {
    APNS_KEY_FILE: join(folder, 'AuthKey.p8'),
    APNS_KEY_ID: APPLE.keyId,
    APNS_TEAM_ID: APPLE.teamId,
    APNS_BUNDLE_ID: APPLE.bundleId,
    FCM_SERVICE_ACCOUNT_FILE: join(folder, 'account.json'),
  };
}

/** All three services, and a network on which their real addresses lead to them and nowhere else. */
export async function startStandIns(clock) {
  const standIns = {
    apns: await startApns(APPLE, clock),
    web: await startWebPush(clock),
    ...(await startFcm(GOOGLE, clock)),
  };
  onTestFinished(() => {
    for (const each of Object.values(standIns)) each.close();
  });

  const routes = {
    'https://api.push.apple.com': standIns.apns,
    'https://api.sandbox.push.apple.com': standIns.apns,
    'https://oauth2.googleapis.com': standIns.signIn,
    'https://fcm.googleapis.com': standIns.fcm,
    [WEB_PUSH_ORIGIN]: standIns.web,
  };
  const dialled = [];
  function reroute(url) {
    const { origin, pathname } = new URL(url);
    dialled.push(origin);
    return routes[origin].url + pathname;
  }
  const network = {
    fetch: (url, init) => fetch(reroute(url), init),
    connect: (origin) => connect(reroute(origin)),
  };
  return { ...standIns, network, dialled };
}
