import { AsyncLocalStorage } from 'node:async_hooks';
import { createJweCodec } from '@/register/http/jwe';
import { createDeviceApp } from '@dev/simulator/device-app';
import { nodeCipher } from './node-cipher';

const interceptorStorage = new AsyncLocalStorage();
const appsByRegister = new WeakMap();

function createInterceptedApp(register) {
  const interceptedRegister = {
    ...register,
    createClient(options) {
      const { method, handleCall } = interceptorStorage.getStore();
      const client = register.createClient(options);
      return { ...client, [method]: (...parameters) => handleCall(client, method, parameters) };
    },
  };
  // jose would finish on the thread pool, at a time that the virtual clock does not control.
  return createDeviceApp(interceptedRegister, createJweCodec(nodeCipher));
}

/**
 * Returns the simulator's response to `request`. The simulator's call of `interceptor.method` on the
 * register's in-process client goes through `interceptor.handleCall`.
 */
export function serveRequest(register, request, interceptor) {
  if (!appsByRegister.has(register)) appsByRegister.set(register, createInterceptedApp(register));
  return interceptorStorage.run(interceptor, appsByRegister.get(register).fetch, request);
}
