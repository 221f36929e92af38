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
  { label: 'Olive', hex: '#a3b838' },
  { label: 'Grey', hex: '#b4b7bf' },
] as const;
