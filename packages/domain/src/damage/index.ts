export * from './damage-query.ts';
export * from './damage-record.ts';
