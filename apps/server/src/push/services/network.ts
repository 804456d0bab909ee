import { type ClientHttp2Session, connect } from 'node:http2';

/** The way out to the push services. Tests lead it to local stand-ins. */
export interface PushNetwork {
  fetch(url: string, init: RequestInit): Promise<Response>;
  connect(origin: string): ClientHttp2Session;
}

export const internet: PushNetwork = { fetch, connect };
