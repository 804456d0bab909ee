import { toast } from 'burnt';
import { Toaster } from 'burnt/web';
import { flushSync } from 'react-dom';
import { createRoot } from 'react-dom/client';
import type { ToastKind } from '../platform/toast.web';

const BELOW_TOP_BAR = { top: 'calc(env(safe-area-inset-top) + 64px)' };

// A root of its own keeps the toaster out of the first page load.
const root = createRoot(document.body.appendChild(document.createElement('div')));
flushSync(() =>
  root.render(
    <Toaster
      position="top-center"
      theme="system"
      offset={BELOW_TOP_BAR}
      mobileOffset={BELOW_TOP_BAR}
    />,
  ),
);

export function show(title: string, preset: ToastKind, message?: string): void {
  toast({ title, message, preset, duration: message ? 6 : 3 });
}
