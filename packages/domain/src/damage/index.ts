export * from './damage-record.ts';
