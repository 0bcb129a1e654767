import { useEffect } from 'react';
import Svg, { RadialGradient, Rect, Stop } from 'react-native-svg';
import type { CameraPreviewProps } from '@/platform/device-services';

/** `scanCode` delivers its text to each mounted preview. */
export function createFakeCamera() {
  const scanListeners = new Set<(text: string) => void>();

  function CameraPreview({ isTorchOn, onScan }: CameraPreviewProps) {
    useEffect(() => {
      scanListeners.add(onScan);
      return () => void scanListeners.delete(onScan);
    }, [onScan]);

    return (
      <Svg width="100%" height="100%">
        <RadialGradient id="vignette">
          <Stop offset="0" stopColor={isTorchOn ? '#8A938B' : '#464E47'} />
          <Stop offset="1" stopColor="#141716" />
        </RadialGradient>
        <Rect width="100%" height="100%" fill="url(#vignette)" />
      </Svg>
    );
  }

  function scanCode(text: string) {
    for (const onScan of [...scanListeners]) onScan(text);
  }

  return { CameraPreview, scanCode };
}
