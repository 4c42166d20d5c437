export * from './changes.ts';
export * from './doubts.ts';
export * from './missing.ts';
