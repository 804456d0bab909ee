import type { LiveStatus, MeetupId, ProfileId } from '@meetup-eta/core';
import type { Resources } from '../context';
import { asStored } from './status-rules';
import type { StatusWrite } from './store-statuses';

/** A batch of this size means that statuses come faster than they could be committed singly. */
const CROWDED = 12;
/** After such a batch the next waits this many milliseconds, so that more share its disk flush. */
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
    const size = this.#waiting.length;
    if (size > 0) await this.#commitNext();
    if (size >= CROWDED && size < MAX_BATCH) setTimeout(this.#run, COMMIT_SPACING);
    else if (this.#waiting.length > 0) setImmediate(this.#run);
    else this.#isRunning = false;
  };

  #commitNext(): Promise<void> {
    const batch = this.#waiting.splice(0, MAX_BATCH);
    this.#lastCommit = this.#lastCommit.then(() => this.commit(batch));
    return this.#lastCommit;
  }
}
