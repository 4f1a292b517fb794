// Details that are typed but not yet saved. They hold the FIN, so they go to the secure store.

const STORAGE_KEY = 'identityDetailsDraft';

/** The secure store outlives a reinstall on iOS, so a draft is valid only for its own `token`. */
export async function readDetailsDraft(secureStore, token) {
  const draft = JSON.parse(await secureStore.getItem(STORAGE_KEY));
  return draft?.token === token ? draft.values : null;
}

export const writeDetailsDraft = (secureStore, token, values) =>
  secureStore.setItem(STORAGE_KEY, JSON.stringify({ token, values }));

export const deleteDetailsDraft = (secureStore) => secureStore.deleteItem(STORAGE_KEY);
