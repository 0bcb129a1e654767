import type { StateStore } from './app-state';
import type { ShowNotice } from './session-notices';
import type { StoreServices } from './store-services';
import type { WorkRepository } from './work-repository';

export type BaseContext = { store: StateStore; services: StoreServices; showNotice: ShowNotice };

/** What every module of the store receives. */
export type StoreContext = BaseContext & { workRepository: WorkRepository };
