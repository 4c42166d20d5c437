export * from './changes.ts';
export * from './doubts.ts';
export * from '../report/missing.ts';
