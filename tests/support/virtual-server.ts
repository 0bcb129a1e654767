import { AsyncLocalStorage } from 'node:async_hooks';
import { createDeviceApp } from '@dev/simulator/device-app';

const interceptorStorage = new AsyncLocalStorage();
const appsByRegister = new WeakMap();

function createInterceptedApp(register) {
  return createDeviceApp({
    ...register,
    createClient(options) {
      const { method, handleCall } = interceptorStorage.getStore();
      const client = register.createClient(options);
      return { ...client, [method]: (...parameters) => handleCall(client, method, parameters) };
    },
  });
}

/**
 * Returns the simulator's response to `request`. The simulator's call of `interceptor.method` on the
 * register's in-process client goes through `interceptor.handleCall`.
 */
export function serveRequest(register, request, interceptor) {
  if (!appsByRegister.has(register)) appsByRegister.set(register, createInterceptedApp(register));
  return interceptorStorage.run(interceptor, appsByRegister.get(register).fetch, request);
}
