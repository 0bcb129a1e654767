import type { RegisterEvent } from '@/register/events';
import type { RegisterState } from './register-state';

export function publishEvent(state: RegisterState, event: RegisterEvent): void {
  state.publishedEventCount += 1;
  for (const stream of state.streams) stream.sendEvent(event);
}

/** Closes the streams of deviceId, or all streams if it is omitted. */
export function closeStreams(state: RegisterState, deviceId?: string): void {
  for (const stream of state.streams) {
    if (deviceId === undefined || stream.deviceId === deviceId) stream.closeStream();
  }
}
