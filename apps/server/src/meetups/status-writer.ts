import type { LiveStatus, MeetupId, ProfileId } from '@meetup-eta/core';
import type { Resources } from '../context';
import { asStored } from './status-rules';
import type { StatusWrite } from './store-statuses';

/** Under load, commits are this many milliseconds apart, so that writes share a disk flush. */
const COMMIT_SPACING = 4;
const MAX_BATCH = 1000;

/** The one way in for a status, from `PUT` or the socket. Gathers writes into shared commits. */
export class StatusWriter {
  readonly #waiting: StatusWrite[] = [];
  #isRunning = false;
  #lastCommit: Promise<void> = Promise.resolve();

  constructor(
    private readonly commit: (batch: StatusWrite[]) => Promise<void>,
    private readonly resources: Pick<Resources, 'clock' | 'limits'>,
  ) {}

  /** Resolves once the status is on disk, or is known to be older than the stored one. */
  write(
    meetupId: MeetupId,
    profileId: ProfileId,
    sent: LiveStatus,
    origin?: number,
  ): Promise<void> {
    return new Promise((resolve, reject) => {
      this.resources.limits.status(profileId);
      const status = asStored(sent, this.resources.clock.now());
      this.#waiting.push({ meetupId, profileId, status, origin, resolve, reject });
      if (this.#isRunning) return;
      this.#isRunning = true;
      setImmediate(this.#run);
    });
  }

  /** Resolves once every write so far has been answered. */
  async drain(): Promise<void> {
    while (this.#waiting.length > 0) await this.#commitNext();
    await this.#lastCommit;
  }

  readonly #run = async (): Promise<void> => {
    this.#isRunning = this.#waiting.length > 0;
    if (!this.#isRunning) return;
    await this.#commitNext();
    setTimeout(this.#run, this.#waiting.length >= MAX_BATCH ? 0 : COMMIT_SPACING);
  };

  #commitNext(): Promise<void> {
    const batch = this.#waiting.splice(0, MAX_BATCH);
    this.#lastCommit = this.#lastCommit.then(() => this.commit(batch));
    return this.#lastCommit;
  }
}
