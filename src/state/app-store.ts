import { createStore } from 'zustand/vanilla';
import { INITIAL_STATE } from './app-state';
import { createConnectionActions } from './actions/connection-actions';
import { createDeviceRepository } from './storage/device-repository';
import { createDemoActions } from './actions/demo-actions';
import { createDraftActions } from './actions/draft-actions';
import { createNoticeActions } from './actions/notice-actions';
import { createPairingActions } from './actions/pairing-actions';
import { createPaymentActions } from './actions/payment-actions';
import { createReceiptActions } from './actions/receipt-actions';
import { createServiceActions } from './actions/service-actions';
import { createShiftActions } from './actions/shift-actions';
import { createSessionManager } from './session/session-manager';
import { createNoticeQueue } from './session-notices';
import type { StoreServices } from './store-services';
import { createUpdateActions } from './actions/update-actions';
import { createLocalChangesRepository } from './storage/local-changes-repository';
import { createShiftRepository } from './storage/shift-repository';
import { watchObsoleteNotices } from './writes/obsolete-notices';

export type AppStore = ReturnType<typeof createAppStore>;

/** Loads the stored state. No request is sent before `actions.setForeground(true)`. */
export function createAppStore(services: StoreServices) {
  const store = createStore(() => INITIAL_STATE);
  const baseContext = { store, services, showNotice: createNoticeQueue(store, services.createId) };
  const localChangesRepository = createLocalChangesRepository(baseContext);
  const shiftRepository = createShiftRepository(baseContext, localChangesRepository);
  const context = { ...baseContext, localChangesRepository, shiftRepository };
  const deviceRepository = createDeviceRepository(context);
  const sessionManager = createSessionManager(context, deviceRepository);

  watchObsoleteNotices(context);
  sessionManager.restoreSession();

  const actions = {
    ...createConnectionActions(context, sessionManager, deviceRepository),
    ...createPairingActions(context, sessionManager, deviceRepository),
    ...createDraftActions(context),
    ...createReceiptActions(context, sessionManager),
    ...createPaymentActions(context, sessionManager.getSession),
    ...createServiceActions(sessionManager),
    ...createShiftActions(context),
    ...createDemoActions(context, sessionManager.getSession),
    ...createNoticeActions(context),
    ...createUpdateActions(context, deviceRepository),
    savePreferences: deviceRepository.savePreferences,
  };
  const { getState, getInitialState, subscribe } = store;
  return { getState, getInitialState, subscribe, actions };
}
