import type { Services } from '../services.ts';

export async function eraseDue(_services: Services, _now: Date): Promise<void> {}
