/** A page cannot open the browser's settings, so its screens say where to look instead. */
export const canOpenSystemSettings: boolean = false;

export type SystemSetting = 'location' | 'notifications' | 'exactAlarms';

export async function openSystemSettings(_setting: SystemSetting): Promise<void> {}
