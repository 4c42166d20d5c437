import type { Services } from '../services.ts';

export async function sendDueNotices(_services: Services, _now: Date): Promise<void> {}
