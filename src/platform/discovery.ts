export interface DiscoveredController {
  serial: string;
  name: string;
  firmwareVersion: string;
  host: string;
  port: number;
}

export type DiscoveryFailure = 'permissionDenied' | 'unavailable';

export interface DiscoveryListener {
  /** May be called more than once for a serial. */
  onFound(controller: DiscoveredController): void;
  onFailure(failure: DiscoveryFailure): void;
}

export type LocalNetworkAccess = 'granted' | 'denied' | 'unknown';

export interface Discovery {
  /** May show the system's permission dialog, and reports `denied` while that dialog is unanswered. */
  checkLocalNetworkAccess(): Promise<LocalNetworkAccess>;
  /** Scans until the returned function is called. Several scans may run at once. */
  startScan(listener: DiscoveryListener): () => void;
}
