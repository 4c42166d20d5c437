export interface Pdf extends PDFKit.PDFDocument {
  /** Leaves the English out of every bilingual block. */
  turkishOnly: boolean;
}

/** A piece of a page. It is measured before it is drawn, so that nothing overlaps or is cut in two. */
export type Block = (pdf: Pdf, width: number) => Measured;

/** A block, or something that measures as several pieces, between which a page may end. */
export type Flow = (pdf: Pdf, width: number) => Measured | Measured[];

export interface Measured {
  height: number;
  draw: (x: number, y: number) => void;
}

export function sum(numbers: number[]): number {
  return numbers.reduce((total, number) => total + number, 0);
}

/** Blocks one beneath the other, on one page. */
export function stack(blocks: Flow[], gap = 0): Block {
  return (pdf, width) => {
    const parts = blocks.flatMap((block) => block(pdf, width));
    return {
      height: sum(parts.map((part) => part.height)) + gap * Math.max(parts.length - 1, 0),
      draw(x, y) {
        let top = y;
        for (const part of parts) {
          part.draw(x, top);
          top += part.height + gap;
        }
      },
    };
  };
}

export const EMPTY = stack([]);

/** Stands that far in from both sides. Unlike a box, it may run on over pages. */
export function indented(flow: Flow, inset: number): Flow {
  return (pdf, width) =>
    [flow(pdf, width - 2 * inset)].flat().map(({ height, draw }) => ({
      height,
      draw(x, y) {
        draw(x + inset, y);
      },
    }));
}

/** A column without a width takes an equal share of what the others leave. */
export type Column = Block | { width: number; block: Block };

/** Blocks side by side, with their tops in line or, if `centred`, their middles. */
export function row(columns: Column[], { gap = 0, centred = false } = {}): Block {
  return (pdf, width) => {
    const fixed = columns.flatMap((column) => ('width' in column ? column.width : []));
    const spare = width - sum(fixed) - gap * (columns.length - 1);
    const share = spare / (columns.length - fixed.length);
    const parts = columns
      .map((column) => ('width' in column ? column : { width: share, block: column }))
      .map((column) => ({ width: column.width, ...column.block(pdf, column.width) }));
    const height = Math.max(...parts.map((part) => part.height));
    return {
      height,
      draw(x, y) {
        let left = x;
        for (const part of parts) {
          part.draw(left, centred ? y + (height - part.height) / 2 : y);
          left += part.width + gap;
        }
      },
    };
  };
}

interface BoxStyle {
  padding: [vertical: number, horizontal: number];
  fill?: string;
  border?: string;
  /** The colour of a line along the bottom edge. */
  underline?: string;
}

export function box(block: Block, { padding, fill, border, underline }: BoxStyle): Block {
  const [vertical, horizontal] = padding;
  return (pdf, width) => {
    const inside = block(pdf, width - 2 * horizontal);
    const height = inside.height + 2 * vertical;
    return {
      height,
      draw(x, y) {
        const bottom = y + height;
        pdf.lineWidth(0.5);
        if (fill) pdf.rect(x, y, width, height).fill(fill);
        if (border) pdf.rect(x, y, width, height).stroke(border);
        if (underline) pdf.path(`M${x} ${bottom} h${width}`).stroke(underline);
        inside.draw(x + horizontal, y + vertical);
      },
    };
  };
}
