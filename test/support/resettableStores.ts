const zustand = jest.requireActual('zustand/vanilla');

const stores = new Set();

/** Replaces zustand's `createStore`, as its testing guide advises, to keep a list of the stores. */
export function createStore(initializer) {
  if (!initializer) return createStore;
  const store = zustand.createStore(initializer);
  stores.add(store);
  return store;
}

/** Discards all state in memory, as the end of the app's process does. */
export function resetStores() {
  for (const store of stores) store.setState(store.getInitialState(), true);
}
