/**
 * The fills offered for a node and used by a property legend. Dark text is readable on each, and
 * the first ones differ most, because most legends have only a few values.
 */
export const FILL_COLORS = [
  { label: 'Blue', hex: '#7db8ff' },
  { label: 'Orange', hex: '#ffab57' },
  { label: 'Green', hex: '#7fd68d' },
  { label: 'Pink', hex: '#ff9ecb' },
  { label: 'Yellow', hex: '#f7e14f' },
  { label: 'Purple', hex: '#b694f5' },
  { label: 'Teal', hex: '#4fd1cc' },
  { label: 'Red', hex: '#f5786b' },
  { label: 'Brown', hex: '#b89c78' },
  { label: 'Grey', hex: '#b4b7bf' },
  { label: 'Olive', hex: '#a3b838' },
] as const;

/** The colours offered for lines and text. Each is readable on white. */
export const INK_COLORS = [
  { label: 'Blue', hex: '#1d5fd1' },
  { label: 'Orange', hex: '#c2560c' },
  { label: 'Green', hex: '#1b7f3b' },
  { label: 'Pink', hex: '#c42c7d' },
  { label: 'Olive', hex: '#6b7512' },
  { label: 'Purple', hex: '#7340d1' },
  { label: 'Teal', hex: '#0b7c80' },
  { label: 'Red', hex: '#d42b20' },
  { label: 'Grey', hex: '#74747c' },
  { label: 'Black', hex: '#000000' },
] as const;

/** Lower-case `#rrggbb` from three or six digits, with or without `#`. Otherwise undefined. */
export function parseHexColor(text: string): string | undefined {
  const [, digits] = /^#?([\da-f]{3}|[\da-f]{6})$/.exec(text.trim().toLowerCase()) ?? [];
  if (digits === undefined) return undefined;
  return `#${digits.length === 3 ? digits.replace(/./g, '$&$&') : digits}`;
}
