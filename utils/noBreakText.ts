/** Replaces the spaces around numbers and times, so that no line ends in "about 1 h 15 min". */
export function insertNoBreakSpaces(text: string): string {
  return text.replace(/ (\d[\d,:]*) /g, '\u00A0$1\u00A0');
}
