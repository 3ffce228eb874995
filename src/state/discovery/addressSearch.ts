import { createStore } from 'zustand';

import type { Discovery } from '../../platform/discovery';
import { startControllerScan, type ScanState } from './controllerScan';

interface AddressSearchState {
  /** Null outside an episode, and after a dismissal. */
  scan: ScanState | null;
  /** Whether the grower started the scan. */
  isRequested: boolean;
}

const IDLE_STATE: AddressSearchState = { scan: null, isRequested: false };

/** Looks for one serial by mDNS. It sends no request to the address that it finds. */
export class AddressSearch {
  readonly store = createStore(() => IDLE_STATE);
  private viewerCount = 0;
  private stopScan?: () => void;

  constructor(
    private readonly discovery: Discovery,
    private readonly serial: string,
  ) {}

  /** The first viewer starts one scan. Removing the last viewer stops it and discards its result. */
  addViewer(): () => void {
    this.viewerCount += 1;
    if (this.viewerCount === 1) {
      this.startScan(false);
    }
    return () => {
      this.viewerCount -= 1;
      if (this.viewerCount === 0) {
        this.dismissScan();
      }
    };
  }

  requestScan(): void {
    this.startScan(true);
  }

  dismissScan(): void {
    this.stopScan?.();
    this.store.setState(IDLE_STATE);
  }

  private startScan(isRequested: boolean): void {
    this.stopScan?.();
    // Only a requested scan may open the permission dialog. Any scan reports a denial.
    const accessCheck = isRequested ? this.discovery.checkLocalNetworkAccess() : null;
    this.stopScan = startControllerScan(this.discovery, accessCheck, (scan) => {
      const isFound = scan.controllers.some(({ serial }) => serial === this.serial);
      if (isFound) {
        this.stopScan?.();
      }
      this.store.setState({ scan: isFound ? { ...scan, status: 'finished' } : scan, isRequested });
    });
  }
}
