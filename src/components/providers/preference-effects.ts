import { useEffect } from 'react';
import { useColors } from '@/ui/theme';
import { useAppState, useServices } from './app-context';

/** Applies `state.preferences` to the parts of the app that the operating system draws. */
export function PreferenceEffects() {
  const { setAppearance, setBackgroundColor, setKeepScreenOn } = useServices();
  const appearance = useAppState((state) => state.preferences.appearance);
  const keepScreenOn = useAppState((state) => state.preferences.keepScreenOn);
  const { background } = useColors();

  useEffect(() => setAppearance(appearance), [setAppearance, appearance]);
  useEffect(() => setBackgroundColor(background), [setBackgroundColor, background]);
  useEffect(() => setKeepScreenOn(keepScreenOn), [setKeepScreenOn, keepScreenOn]);
  return null;
}
