import type { Role } from '../report/party.ts';

export interface CarColours {
  fill: string;
  onFill: string;
  /** Dark enough for an arrow on asphalt. */
  line: string;
}

export const ROLE_COLOURS: Record<Role, CarColours & { tint: string }> = {
  A: { fill: '#1F5FBF', onFill: '#FFFFFF', line: '#174A96', tint: '#CFE0F8' },
  B: { fill: '#F2A900', onFill: '#1D1820', line: '#8F5F00', tint: '#FCE9B8' },
};

export const INK = '#2B2530';
export const WHITE = '#FFFFFF';
export const DAMAGE = '#D3261C';
