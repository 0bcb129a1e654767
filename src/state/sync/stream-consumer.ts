import type { ResumePoint } from '@/domain/snapshot';
import type { Clock } from '@/platform/clock';
import type { RegisterEvent } from '@/register/events';
import type { RegisterClient } from '@/register/register-client';
import { createProgressTimeout, IDLE_TIMEOUT_MS } from './progress-timeout';

type StreamOptions = {
  clock: Clock;
  signal: AbortSignal;
  resumePoint: ResumePoint | undefined;
  onEvent(event: RegisterEvent): void;
  onProgress(): void;
  /** Checked after each event. False closes the stream. */
  canContinue(): boolean;
};

/** Resolves with the number of events when the stream ends or times out, or `signal` aborts. */
export async function consumeEventStream(
  client: RegisterClient,
  { clock, signal, resumePoint, onEvent, onProgress, canContinue }: StreamOptions,
): Promise<number> {
  const controller = new AbortController();
  const closeStream = () => controller.abort();
  const idleTimeout = createProgressTimeout(clock, IDLE_TIMEOUT_MS, closeStream);
  let eventCount = 0;

  function handleEvent(event: RegisterEvent) {
    eventCount += 1;
    idleTimeout.restartTimeout();
    onEvent(event);
    if (!canContinue()) closeStream();
  }

  function handleProgress() {
    idleTimeout.reportProgress();
    onProgress();
  }

  signal.addEventListener('abort', closeStream);
  idleTimeout.restartTimeout();
  await client.streamEvents(handleEvent, controller.signal, {
    resumePoint,
    onProgress: handleProgress,
  });
  idleTimeout.cancelTimeout();
  signal.removeEventListener('abort', closeStream);
  return eventCount;
}
