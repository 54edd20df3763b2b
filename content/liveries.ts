/** Colors that suggest an airline on the app's own drawing of a plane. */
export interface Livery {
  tail: string;
  /** The ribbon across the tail, the stripe along the cabin and the wing tips. */
  accent: string;
  engines: string;
  fuselage: string;
}

type LiveryColors = [tail: string, accent: string, engines?: string, fuselage?: string];

/** The unpainted parts of every plane. */
export const AIRFRAME_COLORS = {wing: '#DCE3EE', glass: '#16264A', highlight: '#FFFFFF'} as const;

const WHITE = '#F8FAFD';
const DEFAULT_COLORS: LiveryColors = ['#1B5FD1', '#FFC878', '#35B5A2'];

const COLORS_BY_IATA_CODE: Record<string, LiveryColors> = {
  '6E': ['#1B2C9B', '#6FC3F2'], // IndiGo
  AA: ['#1668B3', '#D22B35', '#9AA6B2', '#D5DBE2'], // American Airlines
  AC: ['#23262D', '#E32636'], // Air Canada
  AF: ['#12306E', '#E5273A'], // Air France
  AI: ['#C8152F', '#D8AE5E'], // Air India
  AM: ['#14306A', '#E03A45'], // Aeroméxico
  AS: ['#0B4572', '#63C29D'], // Alaska Airlines
  AV: ['#DA2A22', '#FF9A3D'], // Avianca
  AY: ['#1A2578', '#B9C6E4'], // Finnair
  AZ: ['#1767BC', '#2DA866', '#DDE4EE', '#2E7FD4'], // ITA Airways
  B6: ['#123A8C', '#35A8E8'], // JetBlue
  BA: ['#17357A', '#DC2A3B'], // British Airways
  BR: ['#0F7152', '#F07A28'], // EVA Air
  CA: ['#D51F2B', '#1C4597'], // Air China
  CM: ['#14468C', '#CBAA62'], // Copa Airlines
  CX: ['#0B6664', '#BFD3CE'], // Cathay Pacific
  CZ: ['#1692D2', '#DE2536'], // China Southern
  DL: ['#12326B', '#D41F3C'], // Delta Air Lines
  EI: ['#0A7078', '#82C446'], // Aer Lingus
  EK: ['#D5222B', '#14874C', '#C6A15B'], // Emirates
  ET: ['#2F8B45', '#F7CB2D', '#CE2A30'], // Ethiopian Airlines
  EY: ['#BB8F3A', '#5B4033', '#BB8F3A', '#F0E8D8'], // Etihad Airways
  F9: ['#14704F', '#A6D3BC'], // Frontier Airlines
  FI: ['#14297A', '#FFB932'], // Icelandair
  FR: ['#10388F', '#F4CB35'], // Ryanair
  HA: ['#53308F', '#DB2C86'], // Hawaiian Airlines
  IB: ['#D51D30', '#FBC51C'], // Iberia
  JL: ['#CF1B2B', WHITE, '#C3CAD4'], // Japan Airlines
  KE: ['#17306E', '#D9E6F2', '#C3CAD4', '#8CC8EC'], // Korean Air
  KL: ['#0F9FDE', '#123A78', WHITE, '#5CC0EC'], // KLM
  LA: ['#2A1A8A', '#EA2456'], // LATAM
  LH: ['#12245C', '#FFB81F'], // Lufthansa
  LX: ['#DE1B23', WHITE], // Swiss
  MH: ['#143A82', '#E12D39'], // Malaysia Airlines
  MU: ['#1C3488', '#DC2430'], // China Eastern
  NH: ['#17378F', '#22AEEA'], // All Nippon Airways
  NZ: ['#23262D', '#C9D0D9'], // Air New Zealand
  OS: ['#D8222A', WHITE], // Austrian Airlines
  QF: ['#E01A24', WHITE, '#C3CAD4'], // Qantas
  QR: ['#6A1440', '#AEB5BE', '#6A1440', '#E1E4E9'], // Qatar Airways
  SK: ['#1626A0', '#C3CAD4', '#1626A0', '#E6E9EE'], // SAS
  SQ: ['#152E6B', '#F5B233'], // Singapore Airlines
  TG: ['#4B2185', '#F2BC2E'], // Thai Airways
  TK: ['#CD1A26', WHITE], // Turkish Airlines
  TP: ['#55A630', '#E2252E'], // TAP Air Portugal
  U2: ['#FF6A14', WHITE], // easyJet
  UA: ['#1238A8', '#69B3E7'], // United Airlines
  VA: ['#D91A38', '#4A2683'], // Virgin Australia
  VS: ['#D3143A', '#52206E'], // Virgin Atlantic
  VY: ['#FFCB14', '#5B6068'], // Vueling
  W6: ['#2A2196', '#D6198C'], // Wizz Air
  WN: ['#E02A30', '#FFBF27', '#22398F', '#3553C0'], // Southwest Airlines
  WS: ['#10386B', '#14ADA8'], // WestJet
};

/** The airline's colors, or Lullwing's own when `airlineCode` is unknown or null. */
export function getLivery(airlineCode: string | null): Livery {
  const [tail, accent, engines = tail, fuselage = WHITE] =
    COLORS_BY_IATA_CODE[airlineCode ?? ''] ?? DEFAULT_COLORS;
  return {tail, accent, engines, fuselage};
}
