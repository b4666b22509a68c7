import type { OrderMode } from '../../api/generated';
import { createPersistedStore } from '../../services/persistedStore';

/** The mode chosen on Home. It filters the list and is the initial mode of a new basket. */
const useBrowsingModeStore = createPersistedStore<{ mode: OrderMode }>('browsingMode', () => ({
  mode: 'delivery',
}));

export function useBrowsingMode(): OrderMode {
  return useBrowsingModeStore(state => state.mode);
}

export function setBrowsingMode(mode: OrderMode): void {
  useBrowsingModeStore.setState({ mode });
}
