export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Joins the parts that are present with a middle dot. */
export function joinWithDots(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}
