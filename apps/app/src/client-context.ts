import type { Client } from '@meetup-eta/client';
import { createContext, useContext, useSyncExternalStore } from 'react';

export const ClientContext = createContext<Client | null>(null);

export function useClient(): Client {
  const client = useContext(ClientContext);
  if (!client) throw new Error('Screens must be drawn inside <App>.');
  return client;
}

/** Reads a model from the client, and draws again whenever the client changes. */
export function useModel<Model>(select: (client: Client) => Model): Model {
  const client = useClient();
  useSyncExternalStore(client.subscribe, () => client.version);
  return select(client);
}
