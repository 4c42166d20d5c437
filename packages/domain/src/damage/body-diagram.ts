import { circle, group, path, type Drawing, type Point, type Shape } from '../sketch/drawing.ts';
import { inLanguage, type Language } from '../wording.ts';
import { PANELS, type Panel } from './panels.ts';
import { DAMAGE_WORDING } from './wording.ts';

export const REPLACED_PANEL = { fill: '#C4261C', onFill: '#FFFFFF' };

const ORIGINAL_FILL = '#F3F1F4';
const OUTLINE = '#5F5663';
const GLASS = '#C9D3DF';
const TYRE = '#46505E';

// The car is unfolded as in a listing, with its nose up and its centre line at x = 0.
const SIZE = { width: 320, height: 356 };
const LEFT = -1;
const RIGHT = 1;

interface PanelShape {
  outline: string;
  /** Where its number goes. */
  centre: Point;
}

// Drawn for the right side, and mirrored for the left.
const FRONT_WING = {
  outline: 'M118 46 L130 48 L130 66 C102 66 102 112 130 112 L130 120 L88 120 C90 80 98 48 118 46 Z',
  centre: { x: 100, y: 105 },
};
const FRONT_DOOR = {
  outline: 'M88 123 L130 123 L130 184 L58 184 C58 160 68 142 88 123 Z',
  centre: { x: 110, y: 154 },
};
const REAR_DOOR = {
  outline: 'M58 187 L130 187 L130 230 C118 230 108 236 104 248 L86 248 C66 234 58 212 58 187 Z',
  centre: { x: 110, y: 210 },
};
const REAR_WING = {
  outline: 'M86 251 L109 251 C104 268 114 282 130 282 L130 306 L108 310 C92 306 90 280 86 251 Z',
  centre: { x: 108, y: 292 },
};
const SIDE_WINDOWS =
  'M86 135 L86 179 L64 179 C65 162 72 148 86 135 Z M64 192 L86 192 L86 240 C71 228 65 211 64 192 Z';

const PANEL_SHAPES: Record<Panel, PanelShape> = {
  front_bumper: {
    outline: 'M-46 46 L-46 36 C-46 22 46 22 46 36 L46 46 Z',
    centre: { x: 0, y: 36 },
  },
  bonnet: {
    outline: 'M-36 51 L36 51 C45 56 47 90 47 124 Q0 108 -47 124 C-47 90 -45 56 -36 51 Z',
    centre: { x: 0, y: 84 },
  },
  roof: {
    outline: 'M-37 160 Q0 152 37 160 L37 236 Q0 242 -37 236 Z',
    centre: { x: 0, y: 197 },
  },
  boot_lid: {
    outline: 'M-46 266 Q0 280 46 266 C46 290 44 302 36 305 L-36 305 C-44 302 -46 290 -46 266 Z',
    centre: { x: 0, y: 289 },
  },
  rear_bumper: {
    outline: 'M-46 310 L46 310 L46 320 C46 334 -46 334 -46 320 Z',
    centre: { x: 0, y: 320 },
  },
  front_left_wing: onSide(LEFT, FRONT_WING),
  front_right_wing: onSide(RIGHT, FRONT_WING),
  front_left_door: onSide(LEFT, FRONT_DOOR),
  front_right_door: onSide(RIGHT, FRONT_DOOR),
  rear_left_door: onSide(LEFT, REAR_DOOR),
  rear_right_door: onSide(RIGHT, REAR_DOOR),
  rear_left_wing: onSide(LEFT, REAR_WING),
  rear_right_wing: onSide(RIGHT, REAR_WING),
};

const SCREENS =
  'M-46 128 Q0 112 46 128 L37 156 Q0 148 -37 156 Z M-37 240 Q0 246 37 240 L45 262 Q0 276 -45 262 Z';

/** Each replaced panel is filled and carries its place in `replaced`, counted from 1. */
export function bodyDiagram(replaced: Panel[], language: Language): Drawing {
  const { side } = inLanguage(DAMAGE_WORDING, language);
  const shapes = [
    ...PANELS.flatMap((panel) => drawPanel(PANEL_SHAPES[panel], replaced.indexOf(panel))),
    path(SCREENS, { fill: GLASS }),
    ...[LEFT, RIGHT].flatMap((sign) => [
      path(mirrored(sign, SIDE_WINDOWS), { fill: GLASS }),
      ...drawWheel({ x: sign * 131, y: 89 }),
      ...drawWheel({ x: sign * 131, y: 257 }),
    ]),
    drawCaption(side.front, { x: 0, y: 10 }),
    drawCaption(side.rear, { x: 0, y: 346 }),
    drawCaption(side.left, { x: LEFT * 112, y: 28 }),
    drawCaption(side.right, { x: RIGHT * 112, y: 28 }),
  ];
  return { ...SIZE, shapes: [group({ x: SIZE.width / 2, y: 0 }, shapes)] };
}

function drawPanel({ outline, centre }: PanelShape, index: number): Shape[] {
  const edge = { stroke: OUTLINE, strokeWidth: 1.2 };
  if (index < 0) return [path(outline, { ...edge, fill: ORIGINAL_FILL })];
  return [
    path(outline, { ...edge, fill: REPLACED_PANEL.fill }),
    { kind: 'label', text: String(index + 1), ...centre, size: 14, fill: REPLACED_PANEL.onFill },
  ];
}

function drawWheel(centre: Point): Shape[] {
  return [circle(centre, 18, { fill: TYRE }), circle(centre, 9, { fill: GLASS })];
}

function drawCaption(text: string, at: Point): Shape {
  return { kind: 'label', text, ...at, size: 12, fill: OUTLINE };
}

function onSide(sign: number, { outline, centre }: PanelShape): PanelShape {
  return { outline: mirrored(sign, outline), centre: { x: sign * centre.x, y: centre.y } };
}

/** For a path made only of `x y` pairs. */
function mirrored(sign: number, outline: string): string {
  return outline.replace(
    /(\d+) (\d+)/g,
    (_pair, x: string, y: string) => `${sign * Number(x)} ${y}`,
  );
}
