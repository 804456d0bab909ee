import type { Instant } from '@meetup-eta/core';

/** Its instants stand for what a wall clock shows: they are read and written in UTC. */
export interface SystemPickerProps {
  mode: 'date' | 'time';
  label: string;
  value: Instant;
  min?: Instant;
  max?: Instant;
  invalid?: boolean;
  onChange: (value: Instant) => void;
}
