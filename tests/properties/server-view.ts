/** Read past the client, so that what it caches cannot vouch for itself. */
export async function viewOnServer({ url }, id, { identity }) {
  const signedIn = await fetch(`${url}/tokens`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(identity.credentials),
  });
  const headers = { Authorization: `Bearer ${(await signedIn.json()).token}` };
  const response = await fetch(`${url}/meetups/${id}`, { headers });
  return response.ok ? response.json() : null;
}

/** A client's cached view as the server would have written it. */
export function viewOnDevice(id, client) {
  const text = JSON.stringify(client.meetups.get(id) ?? null, (key, value) =>
    key.endsWith('At') && value !== null ? new Date(value).toISOString() : value,
  );
  return JSON.parse(text);
}
