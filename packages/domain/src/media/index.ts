export * from '../report/media-limits.ts';
export * from '../report/media.ts';
export * from './removal.ts';
