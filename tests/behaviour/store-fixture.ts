import { createIdSequence } from '@dev/fakes/id-sequence';
import { createBasicRegister } from '@tests/support/basic-register';
import { createVirtualClock } from '@tests/support/virtual-clock';
import { createTestPhone } from './test-phone';

/** A key of the virtual network. No socket is opened. */
export const REGISTER_HOST = '192.168.1.20';

const STEP_MS = 10;
const MAX_WAIT_MS = 60_000;

/** A fake register on a virtual clock and a virtual network. */
export function createStoreFixture() {
  const clock = createVirtualClock();
  const createId = createIdSequence();
  const createRegister = (registerId) => createBasicRegister({ clock, createId, registerId });
  const register = createRegister('register-1');
  const { operator } = register;
  const registersByHost = new Map([[REGISTER_HOST, register]]);

  async function waitUntil(isExpected) {
    for (let elapsedMs = 0; !isExpected(); elapsedMs += STEP_MS) {
      if (elapsedMs > MAX_WAIT_MS) {
        throw new Error(`${isExpected} is false after ${MAX_WAIT_MS} ms`);
      }
      await clock.advanceTime(STEP_MS);
    }
  }

  /** Advances the clock until `promise` resolves, and returns its value. */
  async function waitForResult(promise) {
    let isResolved = false;
    void promise.then(() => (isResolved = true));
    await waitUntil(() => isResolved);
    return promise;
  }

  /** Advances the clock until `phone` is live, has the catalog and has no pending operation. */
  function waitUntilSynced(phone) {
    return waitUntil(() => {
      const { syncStatus, catalog, localChanges } = phone.getState();
      return syncStatus === 'live' && catalog !== null && localChanges.operations.length === 0;
    });
  }

  function createPhone(serviceOverrides) {
    return createTestPhone({ clock, createId, register, registersByHost }, serviceOverrides);
  }

  async function pairPhone(phone = createPhone(), host = REGISTER_HOST) {
    const code = registersByHost.get(host).operator.createPairingCode();
    await waitForResult(phone.actions.pairDevice({ host, port: 8470, code }));
    await waitUntilSynced(phone);
    return phone;
  }

  return {
    clock,
    operator,
    registersByHost,
    createRegister,
    createPhone,
    pairPhone,
    waitUntil,
    waitForResult,
    waitUntilSynced,

    /** Creates a receipt on table t-1 at the register, and returns its id once the phones have it. */
    async createReceipt(qtyByProductId) {
      const items = Object.entries(qtyByProductId).map(([productId, qty]) => ({ productId, qty }));
      const { id } = operator.createReceipt('t-1', items);
      await clock.advanceTime(STEP_MS);
      return id;
    },

    async revokePhone(phone) {
      operator.revokeDevice(phone.getState().pairing.connection.id);
      await waitUntil(() => phone.getState().pairing.status === 'revoked');
    },

    async startOutage(phone) {
      phone.isLinkUp = false;
      await waitUntil(() => phone.getState().syncStatus === 'offline');
    },

    async endOutage(phone) {
      phone.isLinkUp = true;
      await waitUntilSynced(phone);
    },
  };
}

/** A fixture with one paired, synced `phone`. */
export async function createPairedFixture(serviceOverrides) {
  const fixture = createStoreFixture();
  const phone = await fixture.pairPhone(fixture.createPhone(serviceOverrides));
  return { ...fixture, phone };
}

/** A fixture with one unpaired `phone` and a valid pairing `target`. */
export function createUnpairedFixture(serviceOverrides) {
  const fixture = createStoreFixture();
  const target = { host: REGISTER_HOST, port: 8470, code: fixture.operator.createPairingCode() };
  return { ...fixture, phone: fixture.createPhone(serviceOverrides), target };
}
