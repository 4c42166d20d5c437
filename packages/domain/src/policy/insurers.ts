export interface Insurer {
  code: string;
  name: string;
}

/** From an unofficial public list of the hub's company codes. Any other insurer is typed by name. */
export const INSURERS: Insurer[] = [
  { code: '004', name: 'Aksigorta' },
  { code: '045', name: 'Allianz Sigorta' },
  { code: '007', name: 'Anadolu Sigorta' },
  { code: '040', name: 'AXA Sigorta' },
  { code: '054', name: 'HDI Sigorta' },
  { code: '050', name: 'Mapfre Sigorta' },
  { code: '061', name: 'Sompo Sigorta' },
];
