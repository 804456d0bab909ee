import { readFileSync, writeFileSync } from 'node:fs';
import { expect, it } from 'vitest';
import { pushSettings } from '../../src/push/services';
import { APPLE, pushEnvironment } from './stand-ins';

function problemsWith(environment) {
  const { error } = pushSettings.safeParse(environment);
  return error?.issues.map(({ path, message }) => `${path} ${message}`);
}

it('leaves both vendors off by default', () => {
  expect(pushSettings.parse({})).toMatchObject({ apns: null, fcm: null });
});

it('takes ids and key files as people paste and save them', () => {
  const environment = { ...pushEnvironment(), APNS_KEY_ID: ` ${APPLE.keyId.toLowerCase()}\n` };
  for (const file of [environment.APNS_KEY_FILE, environment.FCM_SERVICE_ACCOUNT_FILE]) {
    writeFileSync(file, `\ufeff${readFileSync(file, 'utf8').replaceAll('\n', '\r\n')}`);
  }
  expect(pushSettings.parse(environment)).toMatchObject({
    apns: { keyId: APPLE.keyId, environment: 'production' },
    fcm: { projectId: 'meetup-test' },
  });
});

it('names what is missing from a half-finished set-up', () => {
  expect(problemsWith({ ...pushEnvironment(), APNS_TEAM_ID: undefined })).toEqual([
    'APNS_TEAM_ID must be set along with APNS_KEY_FILE',
  ]);
});

it('tells a missing file from the wrong one, and quotes neither', () => {
  const environment = pushEnvironment();
  const { APNS_KEY_FILE: keyFile } = environment;
  const mixedUp = { APNS_KEY_FILE: `${keyFile}.old`, FCM_SERVICE_ACCOUNT_FILE: keyFile };
  expect(problemsWith({ ...environment, ...mixedUp })).toEqual([
    `APNS_KEY_FILE must be the path of Apple's .p8 key file, and ${keyFile}.old cannot be read`,
    `FCM_SERVICE_ACCOUNT_FILE must be the path of a Firebase service account's JSON key file, and ${keyFile} is not`,
  ]);
});

it.each([
  ['ops@example.com', 'mailto:ops@example.com'],
  ['mailto:ops@example.com', 'mailto:ops@example.com'],
  ['https://example.com/contact', 'https://example.com/contact'],
])('reads the contact %s', (WEB_PUSH_CONTACT, webContact) => {
  expect(pushSettings.parse({ WEB_PUSH_CONTACT })).toMatchObject({ webContact });
});

it('refuses a contact that push services would refuse', () => {
  expect(problemsWith({ WEB_PUSH_CONTACT: 'the operator' })).toEqual([
    'WEB_PUSH_CONTACT must be an email address or an https:// address',
  ]);
});
