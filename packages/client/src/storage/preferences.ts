import type { PreferencesRecord } from './records';
import type { Table } from './table';

export const LEAVE_BUFFER_MINUTES = { min: 0, max: 30 } as const;

const ROW = 'device';
const DEFAULTS: PreferencesRecord = {
  leaveBufferMin: 5,
  hasSeenNotificationsExplained: false,
  clockOffset: 0,
  hasPush: false,
  hasLiveViewPush: false,
  hasHandedOver: false,
  toRejoin: [],
};

export class Preferences {
  constructor(private readonly table: Table<PreferencesRecord>) {}

  get current(): PreferencesRecord {
    return this.table.get(ROW) ?? DEFAULTS;
  }

  update(changes: Partial<PreferencesRecord>): void {
    this.table.set(ROW, { ...this.current, ...changes });
  }

  setLeaveBuffer(minutes: number): void {
    const { min, max } = LEAVE_BUFFER_MINUTES;
    this.update({ leaveBufferMin: Math.min(max, Math.max(min, Math.round(minutes))) });
  }
}
