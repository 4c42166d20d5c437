import { useColorScheme } from 'react-native';

const LIGHT = {
  band: '#4A1942',
  onBand: '#FFFFFF',
  onBandMuted: '#E6D3E3',
  primary: '#5B1F52',
  onPrimary: '#FFFFFF',
  primaryTint: '#F1E4EF',
  ground: '#F3F1F4',
  card: '#FFFFFF',
  /** Behind drawings, which look the same as in the PDF. */
  paper: '#FFFFFF',
  text: '#1D1820',
  muted: '#5F5663',
  mutedTint: '#E8E4EA',
  line: '#E0DBE2',
  outline: '#877D8B',
  success: '#17633A',
  successTint: '#DFF2E6',
  warning: '#7A4100',
  warningTint: '#FDEBD5',
  danger: '#B3261E',
  onDanger: '#FFFFFF',
  dangerTint: '#FCE8E6',
};

const DARK: Colours = {
  band: '#4A1942',
  onBand: '#FFFFFF',
  onBandMuted: '#DCC6D8',
  primary: '#E2B3DA',
  onPrimary: '#33102E',
  primaryTint: '#3A2637',
  ground: '#141116',
  card: '#221D25',
  paper: '#E4E0E6',
  text: '#F3EFF4',
  muted: '#B7ADBB',
  mutedTint: '#332D37',
  line: '#38313C',
  outline: '#8C8290',
  success: '#8FD9AC',
  successTint: '#173324',
  warning: '#F7C48A',
  warningTint: '#3B2A14',
  danger: '#FFB4AB',
  onDanger: '#4F0A05',
  dangerTint: '#43201D',
};

type Colours = typeof LIGHT;
export type Colour = keyof Colours;

export function useColours(): Colours {
  return useColorScheme() === 'dark' ? DARK : LIGHT;
}

export const TONES = {
  neutral: { ink: 'muted', fill: 'mutedTint' },
  info: { ink: 'primary', fill: 'primaryTint' },
  success: { ink: 'success', fill: 'successTint' },
  warning: { ink: 'warning', fill: 'warningTint' },
  danger: { ink: 'danger', fill: 'dangerTint' },
} as const;
export type Tone = keyof typeof TONES;

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const RADIUS = 10;
export const MIN_TARGET = 48;

export const TYPE = {
  display: { fontFamily: 'IBMPlexSans_600SemiBold', fontSize: 34, lineHeight: 42 },
  title: { fontFamily: 'IBMPlexSans_600SemiBold', fontSize: 24, lineHeight: 30 },
  heading: { fontFamily: 'IBMPlexSans_600SemiBold', fontSize: 18, lineHeight: 24 },
  strong: { fontFamily: 'IBMPlexSans_500Medium', fontSize: 16, lineHeight: 22 },
  body: { fontFamily: 'IBMPlexSans_400Regular', fontSize: 16, lineHeight: 22 },
  label: { fontFamily: 'IBMPlexSans_500Medium', fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: 'IBMPlexSans_400Regular', fontSize: 14, lineHeight: 19 },
} as const;
