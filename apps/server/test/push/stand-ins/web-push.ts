import { createDecipheriv, createECDH, hkdfSync, randomBytes, randomUUID } from 'node:crypto';
import { createServer } from 'node:http';
import { jwtVerify } from 'jose';
import { startStandIn } from './stand-in';

export const WEB_PUSH_ORIGIN = 'https://web.push.apple.com';

/** A browser's push service and the browsers behind it. */
export async function startWebPush(clock) {
  const browsers = new Map();

  const standIn = await startStandIn(createServer, async ({ url, headers }, body) => {
    const browser = browsers.get(url);
    if (!browser) return { status: 404 };
    const [, token, serverKey] = /^vapid t=(\S+), k=(\S+)$/.exec(headers.authorization) ?? [];
    const claims = await claimsOf(token, browser.serverKey, clock.now());
    const isSigned =
      serverKey === browser.serverKey &&
      /^(mailto|https):/.test(claims?.sub) &&
      claims.exp - clock.now() / 1000 <= 24 * 3600;
    if (!isSigned) return { status: 403 };
    const isValid = /^\d+$/.test(headers.ttl) && headers['content-encoding'] === 'aes128gcm';
    if (!isValid) return { status: 400 };
    if (body.length > 4096) return { status: 413 };
    const payload = JSON.parse(decrypt(body, browser));
    return { status: 201, push: { token, claims, headers, body, payload } };
  });

  function subscribe(serverKey) {
    const path = `/${randomUUID()}`;
    const curve = createECDH('prime256v1');
    const auth = randomBytes(16);
    const keys = { p256dh: curve.generateKeys('base64url'), auth: auth.toString('base64url') };
    browsers.set(path, { curve, auth, serverKey });
    return { kind: 'web', endpoint: WEB_PUSH_ORIGIN + path, keys };
  }

  return Object.assign(standIn, { subscribe });
}

async function claimsOf(token, serverKey, now) {
  const algorithm = { name: 'ECDSA', namedCurve: 'P-256' };
  const point = Buffer.from(serverKey, 'base64url');
  const key = await crypto.subtle.importKey('raw', point, algorithm, false, ['verify']);
  const rules = { algorithms: ['ES256'], audience: WEB_PUSH_ORIGIN, currentDate: new Date(now) };
  return (await jwtVerify(token, key, rules).catch(() => null))?.payload;
}

/** RFC 8291, written out so that the sender's library does not check itself. */
function decrypt(body, { curve, auth }) {
  const derive = (secret, salt, info, length) =>
    Buffer.from(hkdfSync('sha256', secret, salt, info, length));
  const salt = body.subarray(0, 16);
  const senderKey = body.subarray(21, 21 + body[20]);
  const info = Buffer.concat([Buffer.from('WebPush: info\0'), curve.getPublicKey(), senderKey]);
  const secret = derive(curve.computeSecret(senderKey), auth, info, 32);
  const decipher = createDecipheriv(
    'aes-128-gcm',
    derive(secret, salt, 'Content-Encoding: aes128gcm\0', 16),
    derive(secret, salt, 'Content-Encoding: nonce\0', 12),
  );
  decipher.setAuthTag(body.subarray(-16));
  const padded = Buffer.concat([
    decipher.update(body.subarray(21 + body[20], -16)),
    decipher.final(),
  ]);
  return padded.subarray(0, padded.lastIndexOf(2));
}
