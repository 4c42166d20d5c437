// The sample drivers' rear-end collision: Burak's red car has run into Ayşe's white one.

const WHITE = '#EEF0F2';
const RED = '#B5312C';
const GLASS = '#33475A';
const RUBBER = '#1D1F23';
const TAIL_LIGHT = '#D22F27';
const HEADLIGHT = '#F6F1D5';

function repeat(count: number, draw: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => draw(index)).join('');
}

function box(
  x: number,
  y: number,
  width: number,
  height: number,
  fill: string,
  radius = 0,
): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;
}

function disc(x: number, y: number, radius: number, fill: string): string {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}"/>`;
}

function shape(path: string, fill: string): string {
  return `<path d="${path}" fill="${fill}"/>`;
}

function line(path: string, colour: string, width: number): string {
  return `<path d="${path}" fill="none" stroke="${colour}" stroke-width="${width}" stroke-linecap="round"/>`;
}

function group(transform: string, ...parts: string[]): string {
  return `<g transform="${transform}">${parts.join('')}</g>`;
}

function house(wall: string, index: number): string {
  const floors = 3 + ((index * 2) % 3);
  const top = 290 - floors * 46;
  return group(
    `translate(${index * 155 - 10})`,
    box(0, top, 152, 350 - top, wall),
    box(-3, top - 7, 158, 9, '#8A5A48'),
    repeat(floors * 3, (pane) =>
      box(16 + (pane % 3) * 45, top + 14 + Math.floor(pane / 3) * 46, 30, 28, '#6C8598', 2),
    ),
    box(12, 304, 128, 46, GLASS),
    box(6, 292, 140, 15, index % 2 ? '#2F6B57' : '#A84638', 3),
  );
}

function tree(x: number): string {
  return group(
    `translate(${x} 270)`,
    box(-5, 0, 10, 96, '#5E4634'),
    disc(-24, 4, 32, '#4B7A45'),
    disc(24, 2, 34, '#426E3E'),
    disc(0, -28, 38, '#5A8B4F'),
  );
}

function street(walls: string[]): string {
  return [
    box(0, 0, 600, 350, '#C4DCEC'),
    ...walls.map(house),
    box(0, 350, 600, 30, '#BDB7AE'),
    box(0, 380, 600, 420, '#5D6067'),
    repeat(12, (stone) => box(stone * 50, 374, 50, 9, stone % 2 ? '#E9E6DF' : '#D9B23C')),
    tree(140),
    tree(450),
    repeat(4, (dash) => shape(`M${dash * 170 - 20} 620h100l5 12h-108z`, '#E9E6DF')),
  ].join('');
}

function trafficLight(): string {
  return group(
    'translate(556 220)',
    box(-3, 0, 6, 150, '#44484E'),
    box(-13, -10, 26, 68, RUBBER, 6),
    disc(0, 4, 8, '#FF4438'),
    disc(0, 24, 8, '#4A4327'),
    disc(0, 44, 8, '#27422F'),
  );
}

function splinters(x: number, y: number, scale: number): string {
  const splinter = (index: number): string =>
    shape(
      `M${((index * 37) % 90) - 45} ${(index * 13) % 24}l7 -3l-2 6z`,
      index % 2 ? TAIL_LIGHT : HEADLIGHT,
    );
  return group(`translate(${x} ${y}) scale(${scale})`, repeat(11, splinter));
}

function carFromSide(x: number, paint: string): string {
  const wheel = (at: number): string =>
    disc(at, 0, 22, RUBBER) + disc(at, 0, 12, '#B9BEC4') + disc(at, 0, 3, RUBBER);
  return group(
    `translate(${x} 490)`,
    box(-2, 10, 250, 16, '#0005', 8),
    shape('M2 2l-2 -34q1 -14 14 -15l22 -2q22 -34 52 -35h42q24 2 52 36l46 8q18 5 18 22v20z', paint),
    shape('M52 -50q16 -26 38 -27h16v27zM112 -77h18q18 2 38 27h-56z', GLASS),
    line('M109 -48v44M172 -46v36M90 -39h10M120 -39h10', '#0004', 2),
    box(2, -5, 244, 8, '#0006', 3),
    box(0, -42, 14, 10, TAIL_LIGHT, 3),
    shape('M222 -37q17 3 21 12h-18z', HEADLIGHT),
    wheel(50),
    wheel(198),
  );
}

function bothCars(): string {
  return [
    trafficLight(),
    carFromSide(298, WHITE),
    carFromSide(56, RED),
    shape('M250 445l24 -14l22 22z', RED),
    line('M274 434l6 18l-8 10l12 10l-5 12M312 462l9 8l-7 7l8 8', '#0008', 2),
    splinters(300, 520, 1),
  ].join('');
}

function carFromEnd(paint: string, lights: string, grille: string, plate: string): string {
  return group(
    'translate(300 560)',
    box(-235, -6, 470, 40, '#0005', 20),
    box(-205, -60, 66, 84, RUBBER, 14),
    box(139, -60, 66, 84, RUBBER, 14),
    box(-240, -222, 480, 26, paint, 12),
    shape(
      'M-215 -30v-130q2 -36 28 -52l38 -92q8 -18 34 -20h230q26 2 34 20l38 92q26 16 28 52v130z',
      paint,
    ),
    shape('M-162 -214l32 -80q4 -8 16 -8h228q12 0 16 8l32 80z', GLASS),
    shape('M-60 -214l50 -88h44l-50 88z', '#FFF2'),
    box(-96, -172, 192, 40, grille, 12),
    shape('M-210 -180l96 10v34h-98zM210 -180l-96 10v34h98z', lights),
    line('M-213 -118h426', '#0003', 3),
    box(-215, -44, 430, 26, '#2B2D31', 10),
    box(-98, -102, 196, 44, RUBBER, 5),
    box(-95, -99, 190, 38, '#FFF', 3),
    box(-95, -99, 20, 38, '#1B4AA0'),
    `<text x="10" y="-71" text-anchor="middle" font-family="sans-serif" font-weight="bold" font-size="25" textLength="156" lengthAdjust="spacingAndGlyphs">${plate}</text>`,
    shape('M112 -122l40 -8l52 14l6 48l-44 26l-50 -16z', '#0003'),
    shape('M134 -106l34 -8l22 26l-26 26z', '#0004'),
    shape('M150 -174l18 14l14 -16l14 24l-22 16l-30 -4z', RUBBER),
    line('M168 -134l-8 30l14 18l-12 22l6 22M160 -104l-30 8M174 -86l28 -6', RUBBER, 2.5),
    line('M112 -78l38 -5M118 -68l30 -3M178 -110l26 2', paint === RED ? WHITE : RED, 3),
    splinters(130, 44, 2),
  );
}

function picture(...parts: string[]): string {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="1600" viewBox="0 0 600 800">${parts.join('')}</svg>`;
  return `data:image/svg+xml,${encodeURIComponent(svg)}`;
}

const NEAR_SIDE = street(['#E6D3B3', '#D7A98C', '#EDE6D8', '#C7CDB8']);
const FAR_SIDE = street(['#CBD3DA', '#EBDDB0', '#D9B8AE', '#E8E2D6']);
const CLOSE_UP = 'translate(-240 -330) scale(1.8)';

/** In the order of the suggested shots. */
export const CRASH_PICTURES = [
  picture(NEAR_SIDE, bothCars()),
  picture(group('translate(600) scale(-1 1)', FAR_SIDE, bothCars())),
  picture(group(CLOSE_UP, NEAR_SIDE), carFromEnd(WHITE, TAIL_LIGHT, '#0001', '34 DNM 101')),
  picture(group(CLOSE_UP, FAR_SIDE), carFromEnd(RED, HEADLIGHT, RUBBER, '06 ORN 202')),
];
