import { SIGNATURE_BOX, type Strokes } from '../report/signed-version.ts';
import { path, type Drawing } from './drawing.ts';

const INK = '#1D1820';

export function signatureDrawing(signature: Strokes): Drawing {
  // Each stroke repeats its first point, so that a single tap leaves a dot.
  const shapes = signature.map((points) =>
    path(`M${points[0]} L${points.join(' ')}`, { stroke: INK, strokeWidth: 4 }),
  );
  return { ...SIGNATURE_BOX, shapes };
}
