export * from './car.ts';
export * from './drawing.ts';
export * from './qr.ts';
export * from './scenario-draft.ts';
export * from './scenario-wording.ts';
export * from './sketch.ts';
export * from './signature.ts';

export * from './statement.ts';
