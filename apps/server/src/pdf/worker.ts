// What a worker thread can draw. Each function takes plain data, and none touches the database.
export { drawDamageQuery } from './damage-pdf.ts';
export { drawOneSided } from './one-sided-pdf.ts';
export { drawReport } from './report-pdf.ts';
export { drawSigned } from './signed-pdf.ts';
