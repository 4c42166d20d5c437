export * from './account.ts';
export * from './data-export.ts';
export * from './deletion.ts';
export * from './email-code.ts';
export * from './profile.ts';
export * from './saved-details.ts';
export * from './session.ts';

export * from './privacy-wording.ts';
