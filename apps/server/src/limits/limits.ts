import { type Clock, HOUR, MINUTE, type ProfileId } from '@meetup-eta/core';
import type { Storage } from '../db/storage';
import type { Settings } from '../settings';
import { networksOf } from './address';
import { judgeGuess } from './code-guesses';
import { LocalRate } from './local-rate';
import { SharedRate } from './shared-rate';

/** Each counts one use, and throws a `rate_limited` refusal past its allowance. */
export interface Limits {
  guess(address: string, missed: boolean): Promise<void>;
  newIdentity(address: string): Promise<void>;
  /** Making or editing a plan, which may build a field and tell every member. */
  plan(caller: ProfileId): Promise<void>;
  call(caller: ProfileId): void;
  status(caller: ProfileId): void;
}

export async function openLimits(
  storage: Storage,
  clock: Clock,
  settings: Settings,
): Promise<Limits> {
  const misses = await SharedRate.open(storage, clock, 'misses', 10 * MINUTE);
  const identities = await SharedRate.open(storage, clock, 'identities', HOUR);
  const plans = await SharedRate.open(storage, clock, 'plans', HOUR);
  const calls = new LocalRate(settings.LIMIT_CALLS_PER_MINUTE);
  const statuses = new LocalRate(settings.LIMIT_STATUSES_PER_MINUTE);
  return {
    guess: (address, missed) => judgeGuess(misses, settings.LIMIT_CODE_MISSES, address, missed),
    async newIdentity(address) {
      for (const [width, network] of networksOf(address).entries()) {
        await identities.spend(network, settings.LIMIT_IDENTITIES_PER_ADDRESS * 2 ** width);
      }
    },
    plan: (caller) => plans.spend(caller, settings.LIMIT_PLANS_PER_HOUR),
    call: (caller) => calls.spend(caller, clock.now()),
    status: (caller) => statuses.spend(caller, clock.now()),
  };
}
