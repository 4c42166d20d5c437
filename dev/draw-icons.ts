import { join } from 'node:path';
import { carShapes, ROLE_COLOURS, type Shape } from '@tutanak/domain';
import sharp from 'sharp';

const ASSETS = join(import.meta.dirname, '../apps/mobile/assets');
const PLUM = '#4A1942';

// Everything is drawn around the origin, and reaches no further than 145 from it.
const CAR_A = 'translate(-57 -14) rotate(14)';
const CAR_B = 'translate(57 -14) rotate(-14)';

const COLOURED = `
  <g transform="${CAR_A}">${toSvg(carShapes(ROLE_COLOURS.A.fill))}</g>
  <g transform="${CAR_B}">${toSvg(carShapes(ROLE_COLOURS.B.fill))}</g>
  ${tick(PLUM)}`;

// Android tints the themed and the notification icon itself, so only their transparency counts.
const SILHOUETTE = `
  <mask id="mark" maskUnits="userSpaceOnUse" x="-150" y="-150" width="300" height="300">
    <g transform="${CAR_A}">${toSvg(carShapes('white'))}</g>
    <g transform="${CAR_B}">${toSvg(carShapes('white'))}</g>
    ${tick('black')}
  </mask>
  <circle r="150" fill="white" mask="url(#mark)"/>`;

/** `reach` is how far from the origin the picture's edges lie. */
const PICTURES = {
  'icon.png': { svg: `<circle r="300" fill="${PLUM}"/>${COLOURED}`, reach: 160, pixels: 1024 },
  // Launchers and Android's splash screen cut a circle out of the middle.
  'mark.png': { svg: COLOURED, reach: 240, pixels: 1024 },
  'mark-monochrome.png': { svg: SILHOUETTE, reach: 240, pixels: 1024 },
  'notification.png': { svg: SILHOUETTE, reach: 125, pixels: 96 },
};

for (const [file, { svg, reach, pixels }] of Object.entries(PICTURES)) {
  const viewBox = `${-reach} ${-reach} ${2 * reach} ${2 * reach}`;
  const picture = `<svg width="${pixels}" height="${pixels}" viewBox="${viewBox}"
    stroke-linecap="round" stroke-linejoin="round">${svg}</svg>`;
  await sharp(Buffer.from(picture)).png({ compressionLevel: 9 }).toFile(join(ASSETS, file));
}

function tick(ink: string): string {
  return `<circle cy="62" r="50" fill="white" stroke="${ink}" stroke-width="9"/>
    <path d="M-21 63 L-6 78 L22 47" fill="none" stroke="${ink}" stroke-width="11"/>`;
}

function toSvg(shapes: Shape[]): string {
  const paths = shapes
    .filter((shape) => shape.kind === 'path')
    .map(
      ({ d, fill = 'none', stroke = 'none', strokeWidth = 0, opacity = 1 }) =>
        `<path d="${d}" fill="${fill}" stroke="${stroke}" stroke-width="${strokeWidth}" opacity="${opacity}"/>`,
    );
  return paths.join('');
}
