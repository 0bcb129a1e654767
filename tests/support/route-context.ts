import { getMockContext } from 'expo-router/testing-library';

/**
 * Returns the context of src/app with every route loaded. Jest transforms a module when it is first
 * required, which during a test would block the event loop beyond the connection's timeouts.
 */
export function loadRouteContext() {
  const context = getMockContext('src/app');
  for (const routePath of context.keys()) context(routePath);
  return context;
}
