import { randomUUID } from 'node:crypto';
import { createServer } from 'node:http';
import { jwtVerify } from 'jose';
import { startStandIn } from './stand-in';

export function fcmError(status, errorCode, headers) {
  const type = 'type.googleapis.com/google.firebase.fcm.v1.FcmError';
  const details = errorCode ? [{ '@type': type, errorCode }] : [];
  return { status, headers, body: { error: { code: status, message: 'Refused', details } } };
}

/** Google's sign-in and FCM itself, which takes only the tokens that the first gave out. */
export async function startFcm({ publicKey, email, projectId }, clock) {
  const expiries = new Map();

  const signIn = await startStandIn(createServer, async ({ url }, body) => {
    const form = new URLSearchParams(`${body}`);
    const signed = await jwtVerify(form.get('assertion'), publicKey, {
      algorithms: ['RS256'],
      issuer: email,
      audience: 'https://oauth2.googleapis.com/token',
      currentDate: new Date(clock.now()),
    }).catch(() => null);
    const isGranted =
      url === '/token' &&
      form.get('grant_type') === 'urn:ietf:params:oauth:grant-type:jwt-bearer' &&
      signed?.payload.scope === 'https://www.googleapis.com/auth/firebase.messaging' &&
      signed.payload.exp - signed.payload.iat <= 3600;
    if (!isGranted) return { status: 400, body: { error: 'invalid_grant' } };

    const token = randomUUID();
    expiries.set(`Bearer ${token}`, clock.now() + 3_599_000);
    return { status: 200, body: { access_token: token, expires_in: 3599 }, push: token };
  });

  const fcm = await startStandIn(createServer, ({ url, headers }, body) => {
    if (!(expiries.get(headers.authorization) > clock.now())) return fcmError(401);
    if (url !== `/v1/projects/${projectId}/messages:send`) return fcmError(404);
    const { message } = JSON.parse(body);
    const isValid =
      headers['content-type'] === 'application/json' &&
      Object.values(message.data).every((value) => typeof value === 'string') &&
      Buffer.byteLength(JSON.stringify(message.data)) <= 4096 &&
      /^\d+s$/.test(message.android.ttl);
    if (!isValid) return fcmError(400, 'INVALID_ARGUMENT');
    return { status: 200, body: { name: `projects/${projectId}/messages/1` }, push: message };
  });

  return { signIn, fcm };
}
