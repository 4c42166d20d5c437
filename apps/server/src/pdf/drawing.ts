import type { Drawing, LabelShape, PathShape, Shape } from '@tutanak/domain';
import type { Block, Pdf } from './blocks.ts';
import { printable } from './fonts.ts';
import type { TextStyle } from './style.ts';
import { text, textWidth } from './text.ts';

/** A drawing of the domain as vectors, scaled to the width that it is given. */
export function picture(drawing: Drawing): Block {
  return (pdf, width) => {
    const scale = width / drawing.width;
    return {
      height: drawing.height * scale,
      draw(x, y) {
        pdf.save().translate(x, y).scale(scale);
        pdf.rect(0, 0, drawing.width, drawing.height).clip().lineCap('round').lineJoin('round');
        for (const shape of drawing.shapes) drawShape(pdf, shape);
        pdf.restore();
      },
    };
  };
}

function drawShape(pdf: Pdf, shape: Shape): void {
  pdf.save();
  switch (shape.kind) {
    case 'path':
      drawPath(pdf, shape);
      break;
    case 'label':
      drawLabel(pdf, shape);
      break;
    case 'group':
      pdf.translate(shape.x, shape.y).rotate(shape.rotation).scale(shape.scale);
      for (const member of shape.shapes) drawShape(pdf, member);
  }
  pdf.restore();
}

function drawPath(pdf: Pdf, { d, fill, stroke, strokeWidth = 1, dash, opacity }: PathShape): void {
  if (opacity !== undefined) pdf.opacity(opacity);
  if (dash) pdf.dash(dash[0], { space: dash[1] });
  if (fill) pdf.path(d).fill(fill);
  if (stroke) pdf.lineWidth(strokeWidth).path(d).stroke(stroke);
}

// So wide that no label wraps.
const LABEL_ROOM = 10_000;

function drawLabel(
  pdf: Pdf,
  { text: words, x, y, size, fill, maxWidth = Infinity }: LabelShape,
): void {
  const style: TextStyle = { font: 'bold', size, colour: fill, align: 'center' };
  const fit = Math.min(1, maxWidth / textWidth(pdf, printable(words), style));
  const line = text(words, { ...style, size: size * fit })(pdf, LABEL_ROOM);
  line.draw(x - LABEL_ROOM / 2, y - line.height / 2);
}
