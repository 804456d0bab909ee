import type { Cancel } from '@meetup-eta/core';
import { type Fix, isFresh } from '@meetup-eta/travel';
import type { Parts } from '../parts';
import { Emitter } from '../runtime/emitter';

/** The device's one location watch, shared by every meetup. It passes on fresh fixes only. */
export class Locator {
  #stopWatching: Cancel | null = null;
  #latest: Fix | null = null;
  readonly #fixes = new Emitter<Fix>();

  readonly onFix = this.#fixes.subscribe;

  constructor(private readonly parts: Pick<Parts, 'clock' | 'permissions' | 'ports'>) {}

  /** The watch's last fix, while that is fresh. */
  get latest(): Fix | null {
    return this.#ifFresh(this.#latest);
  }

  /** One fresh fix, or null without permission or signal. It never prompts. */
  async current(): Promise<Fix | null> {
    if (this.parts.permissions.location !== 'granted') return null;
    return this.latest ?? this.#ifFresh(await this.parts.ports.location.current());
  }

  setWatching(isWanted: boolean): void {
    const { permissions, ports } = this.parts;
    if (!isWanted || permissions.location !== 'granted') {
      this.#stopWatching?.();
      this.#stopWatching = null;
      this.#latest = null;
    } else if (ports.device.isInForeground()) {
      // When-in-use permission lets a watch go on in the background, but not start there.
      this.#stopWatching ??= ports.location.watch(
        (fix) => this.#receive(fix),
        () => permissions.locationLost(),
      );
    }
  }

  #receive(fix: Fix): void {
    if (this.#ifFresh(fix)) {
      this.#latest = fix;
      this.#fixes.emit(fix);
    }
    this.parts.clock.catchUp();
  }

  #ifFresh(fix: Fix | null): Fix | null {
    return fix && isFresh(fix, this.parts.ports.clock.now()) ? fix : null;
  }
}
