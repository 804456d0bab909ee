import { createServer } from 'node:http2';
import { jwtVerify } from 'jose';
import { startStandIn } from './stand-in';

const LIVE_VIEW_NEEDS = {
  start: ['timestamp', 'content-state', 'attributes-type', 'attributes', 'alert'],
  update: ['timestamp', 'content-state'],
  end: ['timestamp', 'content-state'],
};

export const apnsError = (status, reason) => ({ status, body: { reason } });

export function startApns({ publicKey, keyId, teamId, bundleId }, clock) {
  const topics = { alert: bundleId, liveactivity: `${bundleId}.push-type.liveactivity` };

  return startStandIn(createServer, async ({ method, url, headers }, body) => {
    if (method !== 'POST') return apnsError(405, 'MethodNotAllowed');
    const device = /^\/3\/device\/([0-9a-f]+)$/.exec(url)?.[1];
    if (!device) return apnsError(404, 'BadPath');

    const token = headers.authorization?.replace(/^bearer /, '');
    const rules = { algorithms: ['ES256'], issuer: teamId };
    const signed = await jwtVerify(token, publicKey, rules).catch(() => null);
    if (signed?.protectedHeader.kid !== keyId) return apnsError(403, 'InvalidProviderToken');
    if (!(clock.now() / 1000 - signed.payload.iat < 3600)) {
      return apnsError(403, 'ExpiredProviderToken');
    }

    const topic = topics[headers['apns-push-type']];
    if (!topic) return apnsError(400, 'InvalidPushType');
    if (headers['apns-topic'] !== topic) return apnsError(400, 'TopicDisallowed');
    if (!['5', '10'].includes(headers['apns-priority'])) return apnsError(400, 'BadPriority');
    if (!/^\d{10}$/.test(headers['apns-expiration'])) return apnsError(400, 'BadExpirationDate');
    if (headers['apns-collapse-id']?.length > 64) return apnsError(400, 'BadCollapseId');
    if (body.length > 4096) return apnsError(413, 'PayloadTooLarge');

    const payload = JSON.parse(body);
    const needs = topic === bundleId ? ['alert'] : LIVE_VIEW_NEEDS[payload.aps.event];
    // Apple takes such a push, and the phone then ignores it.
    if (!needs?.every((key) => key in payload.aps)) return { status: 200 };
    return { status: 200, push: { device, token, headers, payload } };
  });
}
