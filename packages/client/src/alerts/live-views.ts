import { MINUTE, type View } from '@meetup-eta/core';
import { describeLiveView, type LiveViewModel } from '@meetup-eta/wording';
import type { Parts } from '../parts';
import { report } from '../runtime/report';

type Needs = Pick<
  Parts,
  'cache' | 'clock' | 'connection' | 'identity' | 'leaveBy' | 'outbox' | 'ports'
>;

/** Starts a live view when a meetup goes live, keeps it current, and ends it with the meetup. */
export class LiveViews {
  /** What each view last drew. Null for one found at launch, whose content is unknown. */
  readonly #drawn = new Map<string, string | null>();
  /** Those that the system would not start. They are tried again at the next opening. */
  readonly #declined = new Set<string>();
  #queue: Promise<void> = Promise.resolve();

  constructor(private readonly parts: Needs) {}

  /** Takes over views from an earlier launch or from a push. */
  adopt(): void {
    this.#enqueue(async () => {
      this.#declined.clear();
      for (const id of await this.parts.ports.liveView.showing()) this.#drawn.set(id, null);
      await this.#draw();
    });
  }

  reconcile(): void {
    this.#enqueue(() => this.#draw());
  }

  #enqueue(work: () => Promise<void>): void {
    this.#queue = this.#queue.then(work).catch(report);
  }

  async #draw(): Promise<void> {
    const { cache, ports } = this.parts;
    const models = cache
      .current()
      .filter(({ meetup }) => meetup.state === 'live')
      .flatMap((view) => this.#describe(view) ?? []);
    for (const id of [...this.#drawn.keys()]) {
      if (models.some(({ meetupId }) => meetupId === id)) continue;
      this.#drawn.delete(id);
      await ports.liveView.end(id);
    }
    for (const model of models) await this.#show(model);
  }

  async #show(model: LiveViewModel): Promise<void> {
    const { liveView } = this.parts.ports;
    const id = model.meetupId;
    const content = JSON.stringify(model);
    if (this.#declined.has(id) || this.#drawn.get(id) === content) return;
    if (this.#drawn.has(id)) await liveView.update(model);
    else if (!(await liveView.start(model))) {
      this.#declined.add(id);
      return;
    }
    this.#drawn.set(id, content);
  }

  #describe(stored: View): LiveViewModel | null {
    const { clock, connection, identity, outbox, ports } = this.parts;
    if (!identity.profileId) return null;
    const view = outbox.withMyStatus(stored);
    const leaveBy = this.parts.leaveBy.of(view.meetup.id);
    const heardAt =
      connection.lastHeardAt ??
      Math.max(view.meetup.updatedAt, ...stored.participants.map(({ updatedAt }) => updatedAt));
    return describeLiveView({
      view,
      me: identity.profileId,
      leaveBy: leaveBy?.kind === 'known' ? leaveBy.at : null,
      // To the minute, so that a heartbeat alone redraws nothing.
      asOf: heardAt - (heardAt % MINUTE),
      now: clock.now(),
      formats: ports.device.formats(),
    });
  }
}
