export * from './changes.ts';
export * from './doubts.ts';
