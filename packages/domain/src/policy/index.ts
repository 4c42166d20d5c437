export * from './insurers.ts';
export * from './policy.ts';
