export * from './chassis.ts';
export * from './contact.ts';
export * from './day.ts';
export * from './national-id.ts';
export * from './parsed.ts';
export * from './person.ts';
export * from './plate.ts';
export * from './text.ts';
