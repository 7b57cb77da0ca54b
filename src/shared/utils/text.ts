/** The first letters of the first two words of `name`, or the first two letters of its only word. */
export function getInitials(name: string): string {
  const words = name
    .split(/[\s.,&@()"'_+-]+/)
    .filter(Boolean)
    .map(word => Array.from(word));
  const letters = words.length > 1 ? words.map(word => word[0]) : words.flat();
  return letters.slice(0, 2).join('').toUpperCase();
}

/** Joins the parts that are present with a middle dot. */
export function joinDetails(
  parts: readonly (string | null | undefined | false)[],
): string {
  return parts.filter(Boolean).join(' · ');
}
