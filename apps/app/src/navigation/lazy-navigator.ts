import { onDemand } from './on-demand';

/** Navigation and every screen in it stay out of an invitation's first page load. */
export const Navigator = onDemand(async () => (await import('./navigator')).Navigator);
