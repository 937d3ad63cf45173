import { ApiError, getApiErrorCode } from '../../../mobile/src/api/ApiError';
import type { SyncClient } from '../../../mobile/src/features/sync/syncCycle';
import type { TestDevice } from '../support/TestDevice';
import type { History } from './History';

/**
 * Pauses a device's sync cycle before each request and before each response, so that any other
 * step can run in between, and so that the seed alone decides the order.
 */
export class SimulatedLink {
  isOffline = false;
  /** A small limit splits a push, and a pull so that children arrive before their parents. */
  batchLimit = 500;

  private resumeCycle: ((isLost: boolean) => void) | null = null;
  private currentStep: { resolve: () => void; reject: (error: unknown) => void } | null = null;

  constructor(
    private readonly device: TestDevice,
    private readonly history: History,
  ) {}

  /** Starts a cycle, or delivers or loses the message in transit. Resolves at the next pause. */
  advance(isLost: boolean) {
    return new Promise<void>((resolve, reject) => {
      this.currentStep = { resolve, reject };
      const { resumeCycle } = this;
      this.resumeCycle = null;
      if (resumeCycle) resumeCycle(isLost || this.isOffline);
      else void this.runCycle();
    });
  }

  async abortCycle() {
    if (this.resumeCycle) await this.advance(true);
  }

  private async runCycle() {
    try {
      await this.device.sync((client) => this.interceptRequests(client));
    } catch (error) {
      if (getApiErrorCode(error) !== 'network') this.currentStep?.reject(error);
    }
    this.currentStep?.resolve();
  }

  private interceptRequests(client: SyncClient): SyncClient {
    return {
      pushMutations: async (body) => {
        if (body.mutations.length > this.batchLimit) {
          throw new ApiError(
            'payload_too_large',
            `the simulation allows ${this.batchLimit} mutations`,
          );
        }
        return this.exchangeMessages(() => client.pushMutations(body));
      },
      pullChanges: (query) =>
        this.exchangeMessages(async () => {
          const response = await client.pullChanges({ ...query, limit: this.batchLimit });
          this.history.recordPull(response.changes);
          return response;
        }),
    };
  }

  private async exchangeMessages<Response>(sendRequest: () => Promise<Response>) {
    await this.waitForDelivery();
    const response = await sendRequest();
    await this.waitForDelivery();
    return response;
  }

  private async waitForDelivery() {
    const isLost = await new Promise<boolean>((resolve) => {
      this.resumeCycle = resolve;
      this.currentStep?.resolve();
    });
    if (!isLost) return;
    this.history.lostMessageCount += 1;
    throw new ApiError('network', 'the simulation lost the message');
  }
}
