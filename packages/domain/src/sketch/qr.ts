import { encode } from 'uqr';
import { path, type Drawing } from './drawing.ts';

/** Black on white with its quiet zone, whatever lies behind it. */
export function qrDrawing(text: string): Drawing {
  const { size, data } = encode(text, { ecc: 'M', border: 4 });
  const modules = data.flatMap((row, y) =>
    row.map((dark, x) => (dark ? `M${x} ${y}h1v1h-1z` : '')),
  );
  const shapes = [
    path(`M0 0H${size}V${size}H0z`, { fill: '#FFFFFF' }),
    path(modules.join(''), { fill: '#000000' }),
  ];
  return { width: size, height: size, shapes };
}
