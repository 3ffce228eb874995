import type { IsoDate } from '../time';

export interface EnergyRecord {
  channelId: string;
  date: IsoDate;
  /** Null when the controller does not meter the channel. */
  kWh: number | null;
  runtimeMin: number;
}

/** An inclusive interval of calendar dates. */
export interface DateRange {
  firstDate: IsoDate;
  lastDate: IsoDate;
}
