import type { Unsubscribe } from '@/types/common';
import type { LaunchRequest, LaunchRequestSource } from '@/types/system';

/** Holds a request until there is a subscriber, as a device does during a cold start. */
export class FakeLaunchRequestSource implements LaunchRequestSource {
  returnToSenderCount = 0;

  private pendingRequest: LaunchRequest | null = null;
  private readonly listeners = new Set<(request: LaunchRequest) => void>();

  emitRequest(request: LaunchRequest): void {
    this.pendingRequest = this.listeners.size === 0 ? request : null;
    this.listeners.forEach((listener) => listener(request));
  }

  subscribe(listener: (request: LaunchRequest) => void): Unsubscribe {
    this.listeners.add(listener);
    if (this.pendingRequest) this.emitRequest(this.pendingRequest);
    return () => this.listeners.delete(listener);
  }

  async returnToSender(): Promise<void> {
    this.returnToSenderCount += 1;
  }
}
