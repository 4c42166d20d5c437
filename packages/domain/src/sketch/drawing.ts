/**
 * A picture as data, which the screen draws as SVG and the PDF draws with pdfkit. Whatever reaches
 * past its edges is cut off.
 */
export interface Drawing {
  width: number;
  height: number;
  shapes: Shape[];
}

export type Shape = PathShape | LabelShape | GroupShape;

export interface Point {
  x: number;
  y: number;
}

export const ORIGIN: Point = { x: 0, y: 0 };

interface Paint {
  fill?: string;
  stroke?: string;
  strokeWidth?: number;
  dash?: [length: number, gap: number];
  opacity?: number;
}

/** `d` is an SVG path. Strokes have round caps and joins. */
export interface PathShape extends Paint {
  kind: 'path';
  d: string;
}

/** Bold text, centred on its point. */
export interface LabelShape extends Point {
  kind: 'label';
  text: string;
  size: number;
  fill: string;
  /** For a user's own text. The PDF, which can measure it, makes it smaller to fit. */
  maxWidth?: number;
}

/** Its shapes are scaled, turned clockwise by `rotation` degrees, and then moved to its point. */
interface GroupShape extends Point {
  kind: 'group';
  rotation: number;
  scale: number;
  shapes: Shape[];
}

/** The point after turning it clockwise about the origin. */
export function turned({ x, y }: Point, degrees: number): Point {
  const angle = (degrees * Math.PI) / 180;
  return {
    x: x * Math.cos(angle) - y * Math.sin(angle),
    y: x * Math.sin(angle) + y * Math.cos(angle),
  };
}

export function path(d: string, paint: Paint): PathShape {
  return { kind: 'path', d, ...paint };
}

export function label(text: string, at: Point, size: number, fill: string): LabelShape {
  return { kind: 'label', text, ...at, size, fill };
}

export function circle({ x, y }: Point, radius: number, paint: Paint): PathShape {
  const half = `a${radius} ${radius} 0 1 0`;
  return path(`M${x - radius} ${y} ${half} ${2 * radius} 0 ${half} ${-2 * radius} 0 Z`, paint);
}

export function group(
  place: Point & { rotation?: number; scale?: number },
  shapes: Shape[],
): GroupShape {
  return { kind: 'group', rotation: 0, scale: 1, ...place, shapes };
}
