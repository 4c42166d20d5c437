export const ASPHALT = '#C9CCD3';
export const KERBSIDE = '#DADCE1';
export const VERGE = '#E6EEDF';
export const PAVING = '#E4DACB';
export const KERB = { stroke: '#868B96', strokeWidth: 2 };
export const MARKING = { stroke: '#FFFFFF', strokeWidth: 2.5 };
