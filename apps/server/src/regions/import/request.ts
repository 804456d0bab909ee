import { SetupError } from '../../setup-error';

/** A successful answer, or an error that says what happened instead. */
export async function request(url: URL, signal?: AbortSignal): Promise<Response> {
  const response = await fetch(url, { signal }).catch((error: Error) => {
    signal?.throwIfAborted();
    const reason = (error.cause as NodeJS.ErrnoException | undefined)?.code ?? error.message;
    throw new SetupError(`${url.host} cannot be reached (${reason}).`);
  });
  if (response.ok) return response;
  await response.body?.cancel();
  throw new SetupError(`${url} answered ${response.status} ${response.statusText}.`);
}
