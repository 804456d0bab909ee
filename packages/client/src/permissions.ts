import type { Parts } from './parts';
import type { Permission } from './ports';

/** What the system allows, as last read. Asking is always a person's own tap. */
export class Permissions {
  location: Permission = 'undetermined';
  notifications: Permission = 'undetermined';
  /** False where the system may fire a reminder late, so that it is set early. */
  areRemindersExact = true;

  constructor(private readonly parts: Pick<Parts, 'changes' | 'ports'>) {}

  async refresh(): Promise<void> {
    const { location, notifier } = this.parts.ports;
    [this.location, this.notifications, this.areRemindersExact] = await Promise.all([
      location.permission(),
      notifier.permission(),
      notifier.scheduler?.isExact() ?? true,
    ]);
    this.parts.changes.notify();
  }

  async requestLocation(): Promise<void> {
    this.location = await this.parts.ports.location.requestPermission();
    this.parts.changes.notify();
  }

  async requestNotifications(): Promise<void> {
    this.notifications = await this.parts.ports.notifier.requestPermission();
    this.parts.changes.notify();
  }

  locationLost(): void {
    this.location = 'denied';
    this.parts.changes.notify();
  }
}
