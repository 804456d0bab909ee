import { useSyncExternalStore } from 'react';

interface InstallPrompt extends Event {
  prompt(): Promise<unknown>;
}

/** What the browser has ready for a tap. */
interface GuestState {
  applyUpdate: (() => void) | null;
  install: (() => void) | null;
}

let state: GuestState = { applyUpdate: null, install: null };
const listeners = new Set<() => void>();

function change(part: Partial<GuestState>): void {
  state = { ...state, ...part };
  for (const listener of listeners) listener();
}

export function setUpdate(applyUpdate: () => void): void {
  change({ applyUpdate });
}

/** Keeps the browser's own install banner off the invitation, and saves its offer for later. */
export function watchInstallOffer(): void {
  addEventListener('beforeinstallprompt', (event) => {
    event.preventDefault();
    const install = (): void => {
      change({ install: null });
      void (event as InstallPrompt).prompt();
    };
    change({ install });
  });
}

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function useGuestState(): GuestState {
  return useSyncExternalStore(subscribe, () => state);
}
