import type { ProfileId } from '@meetup-eta/core';
import { ignoring } from '../failure';
import type { Errands } from '../network/errands';
import type { Http } from '../network/http';
import type { SecretRecord } from '../storage/secret-record';

interface Credentials {
  profileId: ProfileId;
  secret: string;
}

/** Deleted identities, kept only until the server has erased them too. */
export class Erasures {
  constructor(
    private readonly record: SecretRecord<Credentials[]>,
    private readonly http: Http,
    private readonly errands: Errands,
  ) {}

  get pending(): Credentials[] {
    return this.record.value ?? [];
  }

  async add(credentials: Credentials): Promise<void> {
    await this.record.save([...this.pending, credentials]);
  }

  send(): void {
    for (const credentials of this.pending) {
      this.errands.ensure(`erase ${credentials.profileId}`, () => this.#erase(credentials));
    }
  }

  async #erase(credentials: Credentials): Promise<void> {
    await this.http
      .call('createToken', { body: credentials, once: true })
      .then(({ token }) => this.http.call('deleteMe', { once: true }, token))
      .catch(ignoring('unknown_identity'));
    const rest = this.pending.filter((each) => each !== credentials);
    await this.record.save(rest.length > 0 ? rest : null);
  }
}
