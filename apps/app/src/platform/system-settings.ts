import { Linking } from 'react-native';
import { ExactAlarms } from '../../modules/exact-alarms';
import type { SystemSetting } from './system-settings.web';

export type { SystemSetting };

export const canOpenSystemSettings: boolean = true;

export async function openSystemSettings(setting: SystemSetting): Promise<void> {
  await (setting === 'exactAlarms' ? ExactAlarms?.openSettings() : Linking.openSettings());
}
