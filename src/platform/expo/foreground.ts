import { AppState } from 'react-native';

export function subscribeToForeground(onChange: (isForeground: boolean) => void): () => void {
  let wasForeground = AppState.currentState !== 'background';
  const subscription = AppState.addEventListener('change', (state) => {
    // iOS reports 'inactive' under a system prompt or Control Center, which counts as isForeground.
    const isForeground = state !== 'background';
    if (isForeground === wasForeground) return;
    wasForeground = isForeground;
    onChange(isForeground);
  });
  return () => subscription.remove();
}
