import { type Client, createClient } from '@meetup-eta/client';
import { type ReactElement, useEffect, useState, useSyncExternalStore } from 'react';
import { App } from './app';
import { Frame } from './frame';
import { BrokenScreen } from './last-resort';
import { startLinkFor } from './navigation/start-link';
import { createPorts } from './platform/ports';
import { serverAddress, watchServerAddress } from './platform/server-address';
import { LoadingScreen } from './ui/loading-screen';

interface Session {
  client: Client;
  initialUrl: string | null;
}

/** What the phone and the web entry both mount: the app, with a client for the chosen server. */
export function Root(): ReactElement {
  const serverUrl = useSyncExternalStore(watchServerAddress, serverAddress);
  const [attempt, setAttempt] = useState(0);
  return (
    <OnServer
      key={`${serverUrl} ${attempt}`}
      serverUrl={serverUrl}
      onRetry={() => setAttempt(attempt + 1)}
    />
  );
}

/** Two clients must never share a store, so each waits for the last to have closed. */
let lastClosed: Promise<unknown> = Promise.resolve();

async function openSession(serverUrl: string): Promise<Session> {
  await lastClosed;
  const initialUrl = await startLinkFor(serverUrl);
  return { client: await createClient({ serverUrl, ports: createPorts(serverUrl) }), initialUrl };
}

function OnServer({
  serverUrl,
  onRetry,
}: {
  serverUrl: string;
  onRetry: () => void;
}): ReactElement {
  const [session, setSession] = useState<Session | 'opening' | 'failed'>('opening');

  useEffect(() => {
    const opening = openSession(serverUrl);
    opening.then(setSession, (error) => {
      console.warn(error);
      setSession('failed');
    });
    return () => {
      lastClosed = Promise.allSettled([opening.then(({ client }) => client.close())]);
    };
  }, [serverUrl]);

  if (typeof session === 'object') return <App {...session} />;
  return (
    <Frame>{session === 'failed' ? <BrokenScreen onRetry={onRetry} /> : <LoadingScreen />}</Frame>
  );
}
