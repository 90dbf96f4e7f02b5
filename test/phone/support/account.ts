import { act, waitFor } from '@testing-library/react-native';

/** The names of the favorites that the server holds for someone, in order. */
export async function favoritesInAccountOf(user) {
  const { parishes } = await user.api.listFavorites();

  return parishes.map(({ name }) => name);
}

export async function starsInAccountOf(user) {
  const { stars } = await user.api.listStarredPrayers();

  return stars.map(({ prayerId }) => prayerId);
}

/** All that these stores of a phone hold, as one text. */
export function contentsOf(...stores) {
  return stores.flatMap((store) => store.keys().map((key) => store.get(key))).join('\n');
}

export async function answerAlert(device, label: string) {
  await waitFor(() => expect(device.alerts).not.toHaveLength(0));
  await act(() => device.alerts.at(-1).choose(label));
}
