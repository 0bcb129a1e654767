import { createContext, use, useSyncExternalStore, type Context } from 'react';
import { useStore } from 'zustand';
import type { Formatters } from '@/i18n/formatters';
import type { AppState } from '@/state/app-state';
import type { AppStore } from '@/state/app-store';
import type { Services } from './services';

export type Subscribe = (listener: () => void) => () => void;

/** Notifies of store changes and clock ticks. Below a covered screen, it defers them. */
export const SubscribeContext = createContext<Subscribe | null>(null);
export const ServicesContext = createContext<Services | null>(null);
export const AppStoreContext = createContext<AppStore | null>(null);
export const FormattersContext = createContext<Formatters | null>(null);

function useProvidedValue<Value>(context: Context<Value | null>): Value {
  const value = use(context);
  if (value === null) throw new Error('Context value is null: AppProviders is not an ancestor');
  return value;
}

export function useServices(): Services {
  return useProvidedValue(ServicesContext);
}

export function useFormatters(): Formatters {
  return useProvidedValue(FormattersContext);
}

/** For reading the state in an event handler. To render state, use `useAppState`. */
export function useAppStore(): AppStore {
  return useProvidedValue(AppStoreContext);
}

export function useActions(): AppStore['actions'] {
  return useAppStore().actions;
}

export function useSubscribe(): Subscribe {
  return useProvidedValue(SubscribeContext);
}

/** Wrap a selector that builds an array or object in zustand's `useShallow`. */
export function useAppState<Selection>(selector: (state: AppState) => Selection): Selection {
  const { getState } = useAppStore();
  return useSyncExternalStore(useSubscribe(), () => selector(getState()));
}

/** Like `useAppState`, but it also updates a covered screen. For state that controls navigation. */
export function useUndeferredAppState<Selection>(
  selector: (state: AppState) => Selection,
): Selection {
  return useStore(useAppStore(), selector);
}
