import type { Tag } from '../../services/api';

/** Stored with each tag, so they are the same in both themes. */
export const TAG_COLORS = [
  { name: 'blue', hex: '#3B82F6' },
  { name: 'purple', hex: '#A855F7' },
  { name: 'orange', hex: '#F97316' },
  { name: 'green', hex: '#22A559' },
  { name: 'pink', hex: '#EC4899' },
  { name: 'yellow', hex: '#EAB308' },
  { name: 'teal', hex: '#14B8A6' },
  { name: 'red', hex: '#EF4444' },
  { name: 'brown', hex: '#A16207' },
  { name: 'gray', hex: '#64748B' },
] as const;

/** Returns the first color that none of `tags` has, and cycles once all are taken. */
export function suggestTagColor(tags: Pick<Tag, 'color'>[]): string {
  const usedColors = new Set(tags.map(tag => tag.color.toUpperCase()));
  const unusedColor = TAG_COLORS.find(({ hex }) => !usedColors.has(hex));
  return (unusedColor ?? TAG_COLORS[tags.length % TAG_COLORS.length]).hex;
}
