import { createStore } from 'zustand/vanilla';
import { INITIAL_STATE } from './app-state';
import { createConnectionActions } from './connection-actions';
import { createDeviceRepository } from './device-repository';
import { createDraftActions } from './draft-actions';
import { createNoticeActions } from './notice-actions';
import { createPaymentActions } from './payment-actions';
import { createReceiptActions } from './receipt-actions';
import { createSessionManager } from './session-manager';
import { createNoticeQueue } from './session-notices';
import type { StoreServices } from './store-services';
import { createUpdateActions } from './update-actions';
import { createWorkRepository } from './work-repository';

export type AppStore = ReturnType<typeof createAppStore>;

/** Loads the stored state. No request is sent before `actions.setForeground(true)`. */
export function createAppStore(services: StoreServices) {
  const store = createStore(() => INITIAL_STATE);
  const baseContext = { store, services, showNotice: createNoticeQueue(store, services.createId) };
  const context = { ...baseContext, workRepository: createWorkRepository(baseContext) };
  const deviceRepository = createDeviceRepository(context);
  const sessionManager = createSessionManager(context, deviceRepository);

  const credentials = deviceRepository.loadCredentials();
  if (credentials) sessionManager.startSession(credentials);

  const actions = {
    ...createConnectionActions(context, sessionManager, deviceRepository),
    ...createDraftActions(context),
    ...createReceiptActions(context, sessionManager.getSession),
    ...createPaymentActions(context, sessionManager.getSession),
    ...createNoticeActions(context),
    ...createUpdateActions(context, deviceRepository),
  };
  const { getState, getInitialState, subscribe } = store;
  return { getState, getInitialState, subscribe, actions };
}
