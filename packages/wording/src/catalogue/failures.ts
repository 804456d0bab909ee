import type { ErrorCode } from '@meetup-eta/core';

export const failures = {
  offline: 'This needs a connection. Try again when you are back online.',
  invalid_request: "The server didn't accept that. Check what you entered.",
  too_soon: 'Pick a time at least 10 minutes from now.',
  too_far: 'Pick a time within the next 90 days.',
  unauthorized: "The server didn't recognise this device. Try again.",
  unknown_identity: "The server didn't recognise this device. Try again.",
  not_host: 'Only the host can do that.',
  not_joined: 'Join the meetup first.',
  removed: 'The host removed you from this meetup.',
  locked: 'This meetup is closed to new people. Ask the host to open it.',
  not_found: "That's no longer there.",
  unknown_code: 'No meetup with this code',
  not_live: "This meetup isn't live yet.",
  meetup_full: 'This meetup is full.',
  limit_reached: "That's more than this server allows. Leave a meetup you no longer need.",
  ended: 'This meetup has ended',
  too_large: "That's too long to send.",
  rate_limited: 'Too many tries. Wait a few minutes, then try again.',
  internal: 'Something went wrong on the server. Try again.',
  unavailable: 'The server is busy. Try again in a moment.',
} as const satisfies Record<ErrorCode | 'offline', string>;
