import type {
  DiscoveredController,
  Discovery,
  DiscoveryFailure,
  DiscoveryListener,
  LocalNetworkAccess,
} from '../../src/platform/discovery';

export class FakeDiscovery implements Discovery {
  controllers: DiscoveredController[] = [];
  access: LocalNetworkAccess = 'granted';
  /** When set, a scan reports this failure and no controllers. */
  failure: DiscoveryFailure | null = null;
  /** The delay before each result of a scan. */
  resultDelayMs = 300;
  activeScanCount = 0;

  async checkLocalNetworkAccess(): Promise<LocalNetworkAccess> {
    return this.access;
  }

  startScan(listener: DiscoveryListener): () => void {
    const timers = this.createScanEvents(listener).map((emitEvent, index) =>
      setTimeout(emitEvent, (index + 1) * this.resultDelayMs),
    );
    let isActive = true;
    this.activeScanCount += 1;

    return () => {
      if (isActive) {
        isActive = false;
        this.activeScanCount -= 1;
        timers.forEach((timer) => clearTimeout(timer));
      }
    };
  }

  private createScanEvents(listener: DiscoveryListener): (() => void)[] {
    const failure = this.access === 'denied' ? 'permissionDenied' : this.failure;
    if (failure) {
      return [() => listener.onFailure(failure)];
    }
    return this.controllers.map((controller) => () => listener.onFound(controller));
  }
}
