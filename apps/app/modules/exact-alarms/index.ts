import { requireOptionalNativeModule } from 'expo';

interface ExactAlarmsModule {
  areAllowed(): boolean;
  openSettings(): Promise<void>;
}

/** Null on iOS, where scheduled notifications are always exact. */
export const ExactAlarms = requireOptionalNativeModule<ExactAlarmsModule>('ExactAlarms');
