export * from './account.ts';
export * from './saved-details.ts';
export * from './session.ts';
