export { type AlertMessage, lifetimeOf, type PushMessage } from './message';
export type { PushNetwork } from './network';
export type { PushOutcome } from './outcome';
export { createPushServices, PUSH_TIMEOUT, type PushServices } from './push-services';
export { pushSettings } from './settings';
export { generateWebPushKeys } from './web-push';
