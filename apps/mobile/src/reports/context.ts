import type { Day, DetailsChange, DriverDetails, VehicleDetails } from '@tutanak/domain';
import type { Api } from '../api/api.ts';
import { Clock } from '../api/clock.ts';
import type { Device } from '../device/device.ts';
import { ReportStore } from './report-store.ts';

/** What the app knows of the phone's owner, from their policies and from what they have typed before. */
export interface KnownDetails {
  /** Fetches what this phone has never had. It never rejects. */
  load(): Promise<void>;
  driver(): DriverDetails;
  /** Likeliest first. */
  vehicles(day: Day): VehicleDetails[];
  remember(change: Partial<DetailsChange>): void;
}

export interface SyncContext {
  api: Api;
  device: Device;
  clock: Clock;
  reports: ReportStore;
  known: KnownDetails;
}
