import type { Weight } from './fonts.ts';

export const COLOURS = {
  ink: '#1D1820',
  muted: '#5F5663',
  rule: '#CFC9D2',
  ground: '#F3F1F4',
  paper: '#FFFFFF',
  brand: '#4A1942',
  danger: '#B3261E',
  dangerGround: '#FCEEEC',
};

export interface TextStyle {
  font: Weight;
  size: number;
  colour: string;
  align?: 'left' | 'center' | 'right';
}

export const TYPE = {
  title: { font: 'bold', size: 15, colour: COLOURS.brand },
  heading: { font: 'bold', size: 9, colour: COLOURS.brand },
  strong: { font: 'bold', size: 9, colour: COLOURS.ink },
  body: { font: 'regular', size: 9, colour: COLOURS.ink },
  small: { font: 'regular', size: 7.5, colour: COLOURS.ink },
  label: { font: 'regular', size: 7, colour: COLOURS.muted },
} satisfies Record<string, TextStyle>;
