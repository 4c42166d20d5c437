// The sources of these codes are credited in docs/chassis-numbers.md.

export interface ModelCodes {
  /** Where the code begins in the chassis number, counted from 1. */
  position: number;
  /**
   * Each model's codes, with spaces between them. A dot stands for any character, and the longest
   * code that fits wins. Models that share a code are named together.
   */
  codes: Record<string, string>;
}

export const ALFA_ROMEO: ModelCodes = {
  position: 4,
  codes: { Giulia: '952', Giulietta: '940', MiTo: '955', Stelvio: '949' },
};

export const AUDI: ModelCodes = {
  position: 7,
  codes: {
    A1: '8X GB',
    A3: '8L 8P 8V 8Y FF GY',
    A4: '8D 8E 8H 8K 8W',
    A5: '8T F5',
    A6: '4F',
    A8: '4H',
    Q2: 'GA',
    Q3: '8U F3 FS',
    Q5: '8R FY',
    Q7: '4L 4M',
    TT: '8J FV',
  },
};

export const CITROEN: ModelCodes = {
  position: 1,
  codes: {
    Berlingo: 'VF77 VF7GJ VR7E',
    C3: 'VF7SX VR7CC',
    'C3 Aircross': 'VF72R',
    C4: 'VR7BA VR7BC',
    'C4 / C4 X': 'VR7B',
    'C4 Cactus': 'VF70P',
    'C4 Picasso': 'VF73A',
    'C4 X': 'VR7BF',
    'C5 Aircross': 'VR7A',
    Jumper: 'VF7YB',
    Nemo: 'VF7AA',
  },
};

export const CUPRA: ModelCodes = { position: 7, codes: { Born: 'K1', Formentor: 'KM' } };

export const DACIA: ModelCodes = {
  position: 4,
  codes: {
    Dokker: '0SD 8SD',
    Duster: 'HSD HJD',
    Lodgy: 'JSD',
    Logan: 'FSD KSD LSD',
    Sandero: '5SD BSD',
  },
};

export const FIAT: ModelCodes = {
  position: 4,
  codes: {
    '500 / Panda': '312',
    '500X': '334',
    Bravo: '198',
    'Bravo / Brava': '182',
    Doblo: '223 263',
    Ducato: '230 244 250',
    Egea: '356',
    Fiorino: '225',
    Linea: '323',
    Panda: '169',
    Punto: '188',
    'Punto / 500L': '199',
    Scudo: '270',
    Tipo: '160',
  },
};

export const HONDA: ModelCodes = {
  position: 4,
  codes: { Accord: 'CU CW', Civic: 'FD FK', 'CR-V': 'RE RW', 'HR-V': 'RV', Jazz: 'GE GG GK GR' },
};

export const HYUNDAI: ModelCodes = {
  position: 1,
  codes: {
    Accent: 'KMHCM',
    Bayon: 'NLHB.8',
    Getz: 'KMHBT',
    i10: 'MALAM NLHA8 NLHDN',
    i20: 'NLHB.5',
    i30: 'TMAD TMAH',
    ix35: 'TMAJU',
    Kona: 'KMHK5',
    'Santa Fe': 'KMHS5',
    Tucson: 'TMAJ3 TMAJE',
  },
};

export const KIA: ModelCodes = {
  position: 1,
  codes: {
    Ceed: 'U5YFF U5YHB U5YHN',
    Niro: 'KNACB KNACR',
    Picanto: 'KNAB2 KNABX KNEBA',
    Rio: 'KNADC5 KNADN5',
    Sportage: 'KNEJE U5YP',
    Stonic: 'KNAD68',
  },
};

export const MERCEDES_BENZ: ModelCodes = {
  position: 4,
  codes: {
    'A-Class': '168 169 176 177',
    'B-Class': '245 246',
    'B-Class / GLA / GLB': '247',
    'C-Class': '202 203 205 206',
    'C-Class / GLK': '204',
    Citan: '415',
    CLA: '117 118',
    CLK: '208 209',
    CLS: '218 219 257',
    'E-Class': '207 210 211 212 213 214 238',
    EQC: '293',
    'G-Class': '463',
    GLA: '156',
    GLC: '253 254',
    'S-Class': '220 221 222 223',
    Sprinter: '906 907 910',
    'Vito / V-Class': '447',
  },
};

export const NISSAN: ModelCodes = {
  position: 7,
  codes: {
    Almera: 'N16',
    Juke: 'F15 F16',
    Navara: 'D23 D40',
    Note: 'E11',
    Pulsar: 'C13',
    Qashqai: 'J11 J12',
    'X-Trail': 'T30 T32',
  },
};

export const OPEL: ModelCodes = {
  position: 4,
  codes: {
    Astra: '0AHL 0TGF BD6 BE8 BF6 FP P.5 P.6 P.8',
    Combo: '0XCF06 6V EF EZ',
    Corsa: '0SDL 0XEP UP',
    Crossland: '7D9 7H9',
    Grandland: 'ZC ZR',
    Insignia: 'GM GS ZT',
    Meriva: '0XCE SH9',
    Mokka: 'JD7 UK US',
    Vectra: '0JBF',
    Vivaro: 'F7 J7',
    Zafira: '0AHM 0TGF75 P.9',
  },
};

export const PEUGEOT: ModelCodes = {
  position: 1,
  codes: {
    207: 'VF3WC',
    208: 'VF3CC VR3UH VR3UP',
    308: 'VF3L',
    2008: 'VF3CU VR3UD VR3UK VR3US',
    '3008 / 5008': 'VF3M',
    Boxer: 'VF3Y',
    Partner: 'VF37J VF3GB',
  },
};

export const RENAULT: ModelCodes = {
  position: 4,
  codes: {
    Austral: 'RHN',
    Captur: '2R RJB',
    Clio: 'B57 BB BR C57 CB CR KR RJA',
    Express: 'RJK',
    Fluence: 'LZ',
    Kadjar: 'RFE',
    Kangoo: 'FC FW KC KW RFK',
    Laguna: 'BG BT KG KT',
    Master: 'FD MA VB',
    Megane: 'BA BM BZ CM DA DZ KA KM KZ LA LM RFB',
    Scenic: 'JA JM JZ',
    Symbol: 'LB LU',
    Trafic: 'FL JL',
    Zoe: 'AG',
  },
};

export const SEAT: ModelCodes = {
  position: 7,
  codes: {
    'Altea / Toledo': '5P',
    Exeo: '3R',
    Ibiza: '6J',
    Leon: '1P',
    'Leon / Ateca': '5F',
    'Leon / Toledo': '1M',
    Toledo: '1L',
  },
};

export const SKODA: ModelCodes = {
  position: 7,
  codes: {
    Fabia: '6Y NJ PJ',
    'Fabia / Roomster': '5J',
    Karoq: 'NU',
    Kodiaq: 'NS',
    Octavia: '1U 1Z 5E NE NX',
    Rapid: 'NH',
    'Scala / Kamiq': 'NW',
    Superb: '3T 3U 3V NP',
    Yeti: '5L',
  },
};

export const TESLA: ModelCodes = {
  position: 4,
  codes: { 'Model 3': '3', 'Model S': 'S', 'Model X': 'X', 'Model Y': 'Y' },
};

// Position 4 is the body and position 8 the line.
export const TOYOTA: ModelCodes = {
  position: 1,
  codes: {
    Avensis: 'SB1....L',
    'C-HR': 'NMT....X',
    Corolla: '...B...E',
    Hilux: 'AHT...2G AHT...CC AHT...CD',
    RAV4: 'JTM....V',
    Verso: 'NMTD...R',
    Yaris: 'VNK....3 YARK...3',
  },
};

export const VOLKSWAGEN: ModelCodes = {
  position: 7,
  codes: {
    Amarok: '2H',
    Arteon: '3H',
    Caddy: '2K',
    Crafter: '2E SY SZ',
    Golf: '1K 5G AU CD',
    // The plant in Puebla built both under one code.
    'Golf / Jetta': '1K..M',
    'ID.3': 'E1',
    'ID.4': 'E2',
    Jetta: '16 BU',
    Passat: '3A 3B 3C 3G',
    Polo: '6R 9N AW',
    Scirocco: '13',
    Sharan: '7M 7N',
    'T-Cross': 'C1',
    'T-Roc': 'A1',
    Tiguan: '5N AD AX BW',
    Touareg: '7P CR',
    Touran: '1T',
    Transporter: '70 7E 7H 7J',
  },
};
