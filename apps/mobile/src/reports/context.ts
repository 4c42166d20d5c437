import type { Api } from '../api/api.ts';
import type { Device } from '../device/device.ts';
import { ReportStore } from './report-store.ts';

export interface SyncContext {
  api: Api;
  device: Device;
  reports: ReportStore;
}
