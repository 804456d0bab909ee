import type { RequestHandler } from 'express';
import helmet from 'helmet';
import type { Settings } from '../settings';

/** Nothing here may assume HTTPS: the app also runs on a plain address in a local network. */
export function securityHeaders(settings: Settings): RequestHandler {
  const { PHOTON_URL, MAP_STYLE_URL, PUBLIC_URL } = settings;
  const thirdParties = [PHOTON_URL, MAP_STYLE_URL].flatMap((url) =>
    url ? new URL(url).origin : [],
  );
  const isHttps = PUBLIC_URL?.startsWith('https:') ?? false;
  return helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        scriptSrc: ["'self'"],
        // react-native-web writes its styles into the page.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'data:', 'blob:'],
        connectSrc: ["'self'", ...new Set(thirdParties)],
        // MapLibre starts its worker from a blob.
        workerSrc: ["'self'", 'blob:'],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
      },
    },
    referrerPolicy: { policy: 'no-referrer' },
    xFrameOptions: { action: 'deny' },
    strictTransportSecurity: isHttps && { includeSubDomains: false },
    crossOriginOpenerPolicy: isHttps,
    originAgentCluster: isHttps,
  });
}
