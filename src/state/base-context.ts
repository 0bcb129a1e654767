import type { StateStore } from './app-state';
import type { ShowNotice } from './session-notices';
import type { StoreServices } from './store-services';

/** The dependencies of a module that does not write `state.localChanges`. */
export type BaseContext = { store: StateStore; services: StoreServices; showNotice: ShowNotice };
