export { type AlertMessage, type LiveViewMessage, lifetimeOf, type PushMessage } from './message';
export type { PushNetwork } from './network';
export type { PushOutcome } from './outcome';
export { createPushServices, PUSH_TIMEOUT, type PushServices } from './push-services';
export { type PushSettings, pushSettings } from './settings';
export { generateWebPushKeys, type WebPushKeys } from './web-push';
