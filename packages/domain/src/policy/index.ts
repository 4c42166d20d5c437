export * from './insurer-phone.ts';
export * from './insurers.ts';
export * from './policy.ts';
export * from './reminder.ts';
export * from './renewal.ts';
export * from './vehicle-kind.ts';
