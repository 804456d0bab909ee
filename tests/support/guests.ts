/** Someone without a browser who has followed an invitation. `id` is the meetup's. */
export async function addGuest(world, code, name, { intent = 'join', ...options } = {}) {
  const guest = await world.addPerson(name, options);
  const { meetups } = guest.client;
  return { ...guest, id: await meetups.join(await meetups.preview(code), intent) };
}
