import { createLine } from '@/domain/order/line';
import { selectProduct } from '@/state/selectors/catalog-selectors';
import { selectOrder, selectTableSummary } from '@/state/selectors/order-selectors';
import { createMemoryStorage } from '@dev/fakes/memory-storage';
import { createStoreServices } from '@tests/support/store-services';
import { launchApp } from '@tests/support/virtual-app';

const LATENCY_MS = 10;

function createFaultyStorage() {
  const values = new Map();
  const memoryStorage = createMemoryStorage(values);
  const storage = {
    ...memoryStorage,
    values,
    isFull: false,
    isUnreadable: false,
    getItem(key) {
      if (storage.isUnreadable) throw new Error(`Cannot read ${key}`);
      return memoryStorage.getItem(key);
    },
    setItem(key, value) {
      if (storage.isFull) throw new Error(`No space left to write ${key}`);
      memoryStorage.setItem(key, value);
    },
  };
  return storage;
}

/** Formats lines as "2 Cola" or "1 Burger: no onion". */
export function formatLines(lines) {
  return lines.map(({ qty, name, note }) => `${qty} ${name}${note && `: ${note}`}`);
}

/** An unpaired phone with the production store. Each message takes LATENCY_MS in each direction. */
export function createTestPhone({ clock, createId, register, registersByHost }, overrides) {
  const storage = createFaultyStorage();
  const cacheStorage = createFaultyStorage();
  const secureStorage = createFaultyStorage();
  const services = createStoreServices(register, {
    clock,
    createId,
    storage,
    cacheStorage,
    secureStorage,
    ...overrides,
  });
  const requests = [];
  const receivedCalls = [];

  const network = {
    planRequest(request) {
      requests.push({ ...request, timeMs: clock.getTimeMs() });
      const plan = { fault: 'none', requestDelayMs: LATENCY_MS, responseDelayMs: LATENCY_MS };
      if (!phone.isLinkUp) return { ...plan, fault: 'connection_refused' };
      return { ...plan, ...phone.requestPlans[request.method] };
    },
    planEvent: () => ({
      fault: phone.isLinkUp ? 'none' : 'stream_stalled',
      delayMs: LATENCY_MS,
      ...phone.eventPlan,
    }),
    getBytesPerSecond: () => phone.bytesPerSecond,
    findRegister: (host) => registersByHost.get(host),
    proxyRequest: (request, sendRequest) =>
      phone.proxies[request.method]?.(sendRequest, request.body) ?? sendRequest(),
    async handleCall(client, method, parameters) {
      receivedCalls.push({ method, parameters });
      if (phone.fixedResults[method]) return phone.fixedResults[method];
      if (method !== 'streamEvents') return replaceJson(await client[method](...parameters));
      const [onEvent, ...otherParameters] = parameters;
      return client.streamEvents((event) => onEvent(replaceJson(event)), ...otherParameters);
    },
  };

  function replaceJson(value) {
    return JSON.parse(JSON.stringify(value, phone.jsonReplacer));
  }

  const phone = {
    services,
    isLinkUp: true,
    /** The bandwidth that all response bodies and events share. 0 stalls them for good. */
    bytesPerSecond: Infinity,
    /** Overrides of the transmission plan, by method. See tests/support/virtual-fetch.ts. */
    requestPlans: {},
    eventPlan: {},
    /** Results that replace the register's, by method. Transport errors are `requestPlans`. */
    fixedResults: {},
    /** Functions `(sendRequest, body) => response` that see the encrypted traffic, by method. */
    proxies: {},
    /** A replacer for JSON.stringify that alters every result and event of the register. */
    jsonReplacer: undefined,
    /** Every transmission, retries included. One starts a few microtasks after its call. */
    requests,

    listRequests: (method) => requests.filter((request) => request.method === method),
    /** The calls of `method` as the simulator decoded them from the requests. */
    listReceivedCalls: (method) => receivedCalls.filter((call) => call.method === method),
    getOrder: (receiptId) => selectOrder(phone.getState(), receiptId),
    getTable: (tableId) => selectTableSummary(phone.getState(), tableId),
    listUnsentLines: (receiptId) => formatLines(phone.getOrder(receiptId).unsentLines),
    listParts: (receiptId) => phone.getState().localChanges.paymentDrafts[receiptId]?.parts ?? [],
    listNoticeTypes: () => phone.listNotices().map(({ type }) => type),

    listNotices() {
      const { sessionNotices, localChanges } = phone.getState();
      return [...sessionNotices, ...localChanges.notices].map(({ notice }) => notice);
    },

    addUnits(receiptId, ...productIds) {
      for (const productId of productIds) {
        phone.actions.addLines(receiptId, [
          createLine('new', selectProduct(phone.getState(), productId)),
        ]);
      }
    },

    /** Returns the id of a new receipt with a draft of `productIds`. */
    startDraft(tableId, ...productIds) {
      const receiptId = phone.actions.startReceipt(tableId);
      phone.addUnits(receiptId, ...productIds);
      return receiptId;
    },

    /** Kills the app and starts it from its storage. */
    restartApp() {
      phone.killApp();
      Object.assign(phone, launchApp(services, network));
    },
  };
  return Object.assign(phone, launchApp(services, network));
}
