import { invitationLink, type ServerInfo } from '@meetup-eta/core';
import type { Parts } from './parts';

const ROW = 'info';

/** What this device's server offers, as last heard. */
export class Server {
  constructor(private readonly parts: Pick<Parts, 'api' | 'errands' | 'serverUrl' | 'tables'>) {}

  get url(): string {
    return this.parts.serverUrl;
  }

  /** Null until the server has first been reached. */
  get info(): ServerInfo | null {
    return this.parts.tables.server.get(ROW) ?? null;
  }

  linkTo(code: string): string {
    return invitationLink(this.info?.publicUrl ?? this.url, code);
  }

  refresh(): void {
    const { api, errands, tables } = this.parts;
    errands.ensure('server info', async () => {
      tables.server.set(ROW, await api.call('getServerInfo', { once: true }));
    });
  }
}
