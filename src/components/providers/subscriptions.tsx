import type { NavigationState } from 'expo-router';
import { useLayoutEffect, useState, type PropsWithChildren } from 'react';
import { SubscribeContext, useAppStore, useServices, useSubscribe } from './app-context';
import { createTicker } from './ticker';

type ScreenLayoutProps = PropsWithChildren<{
  route: { key: string };
  navigation: {
    getState(): NavigationState;
    addListener(type: 'focus' | 'transitionStart', listener: () => void): () => void;
  };
}>;

export function SubscriptionProvider({ children }: PropsWithChildren) {
  const store = useAppStore();
  const { clock } = useServices();
  const [subscribeToTicks] = useState(() => createTicker(clock));

  function addListener(listener: () => void) {
    const cleanups = [store.subscribe(listener), subscribeToTicks(listener)];
    return () => cleanups.forEach((unsubscribe) => unsubscribe());
  }

  return <SubscribeContext value={addListener}>{children}</SubscribeContext>;
}

/**
 * Defers the notifications of `children` while another route of the navigator is active. Unlike
 * React's Activity, it keeps their effects mounted, such as the lock that Pay holds under Voucher.
 */
function ScreenSubscriptionProvider({ route: { key }, navigation, children }: ScreenLayoutProps) {
  const subscribeToParent = useSubscribe();
  const [listeners] = useState(() => new Set<() => void>());

  useLayoutEffect(() => {
    const notifyListeners = () => listeners.forEach((listener) => listener());
    const cleanups = [
      subscribeToParent(() => {
        const { routes, index } = navigation.getState();
        if (routes[index]?.key === key) notifyListeners();
      }),
      navigation.addListener('focus', notifyListeners),
      // The back gesture of iOS reveals a screen before it has the focus.
      navigation.addListener('transitionStart', notifyListeners),
    ];
    return () => cleanups.forEach((unsubscribe) => unsubscribe());
  }, [key, listeners, navigation, subscribeToParent]);

  function addListener(listener: () => void) {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  }

  return <SubscribeContext value={addListener}>{children}</SubscribeContext>;
}

/** The `screenLayout` of a navigator whose covered screens render nothing. */
export function renderScreenLayout(props: ScreenLayoutProps) {
  return <ScreenSubscriptionProvider {...props} />;
}
