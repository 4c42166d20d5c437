export * from './limits.ts';
export * from './media.ts';
export * from './removal.ts';
