import AsyncStorage from '@react-native-async-storage/async-storage';
import { create, type Mutate, type StateCreator, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const registeredStores: { hydrate(): Promise<void> | void; reset(): void }[] = [];

/** A Zustand store that is saved under `name` and is read back before the first screen renders. */
export function createPersistedStore<State>(
  name: string,
  createState: StateCreator<State, [['zustand/persist', unknown]]>,
): UseBoundStore<Mutate<StoreApi<State>, [['zustand/persist', unknown]]>> {
  const store = create<State>()(
    persist(createState, {
      name,
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
    }),
  );
  registeredStores.push({
    hydrate: store.persist.rehydrate,
    reset: () => store.setState(store.getInitialState(), true),
  });
  return store;
}

/** A store whose saved value is unreadable keeps its initial state. */
export async function hydratePersistedStores(): Promise<void> {
  await Promise.all(registeredStores.map(store => store.hydrate()));
}

export function resetPersistedStores(): void {
  registeredStores.forEach(store => store.reset());
}
