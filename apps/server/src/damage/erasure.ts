import type { Services } from '../services.ts';

export function eraseUnsavedQueries(_services: Services, _now: Date): void {}
