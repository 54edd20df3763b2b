// The encoded polyline format, at a precision of 0.01° (1.1 km) and with the longitude first.
// A position takes under 3 bytes of bytecode as text, and 18 as an array literal.

/** A longitude and a latitude in degrees. */
export type LonLat = [number, number];

const UNITS_PER_DEGREE = 100;
const CHARACTER_OFFSET = 63;
const CHUNK_BITS = 5;
const CONTINUATION_BIT = 1 << CHUNK_BITS;
const CHUNK_MASK = CONTINUATION_BIT - 1;

function encodeInteger(integer: number): string {
  let bits = integer < 0 ? ~(integer << 1) : integer << 1;
  let text = '';
  while (bits >= CONTINUATION_BIT) {
    text += String.fromCharCode((CONTINUATION_BIT | (bits & CHUNK_MASK)) + CHARACTER_OFFSET);
    bits >>= CHUNK_BITS;
  }
  return text + String.fromCharCode(bits + CHARACTER_OFFSET);
}

export function encodePolyline(positions: LonLat[]): string {
  const integers = positions.flat().map(degrees => Math.round(degrees * UNITS_PER_DEGREE));
  return integers.map((value, index) => encodeInteger(value - (integers[index - 2] ?? 0))).join('');
}

export function decodePolyline(text: string): LonLat[] {
  let index = 0;

  function readInteger(): number {
    let bits = 0;
    let chunk = CONTINUATION_BIT;
    for (let shift = 0; chunk >= CONTINUATION_BIT; shift += CHUNK_BITS) {
      chunk = text.charCodeAt(index++) - CHARACTER_OFFSET;
      bits |= (chunk & CHUNK_MASK) << shift;
    }
    return bits & 1 ? ~(bits >> 1) : bits >> 1;
  }

  const positions: LonLat[] = [];
  let lon = 0;
  let lat = 0;
  while (index < text.length) {
    lon += readInteger();
    lat += readInteger();
    positions.push([lon / UNITS_PER_DEGREE, lat / UNITS_PER_DEGREE]);
  }
  return positions;
}
