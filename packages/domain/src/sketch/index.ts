export * from './car.ts';
export * from './drawing.ts';
export * from './placement.ts';
export * from './qr.ts';
