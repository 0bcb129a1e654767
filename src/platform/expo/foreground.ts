import { AppState } from 'react-native';

export function subscribeToForeground(onChange: (isForeground: boolean) => void): () => void {
  let wasForeground = AppState.currentState !== 'background';
  const subscription = AppState.addEventListener('change', (state) => {
    // iOS reports 'inactive' under a system prompt or Control Center, while the app keeps running.
    const isForeground = state !== 'background';
    if (isForeground === wasForeground) return;
    wasForeground = isForeground;
    onChange(isForeground);
  });
  return () => subscription.remove();
}
