import { delay } from 'es-toolkit';

/** Lets input and rendering run between two pages of work. */
export function yieldToEventLoop(): Promise<void> {
  return delay(0);
}
