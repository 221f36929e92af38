/** The functions here take opaque `#rrggbb` colours. */
type Channels = [red: number, green: number, blue: number];

export const BLACK = '#000000';
export const WHITE = '#ffffff';
const MAX_CACHED_LUMINANCE_COUNT = 1024;
const MIX_STEP = 0.1;
const MIN_PALE_CHANNEL = 160;
const MAX_GRAY_CHROMA = 24;

function parseChannels(hex: string): Channels {
  const value = parseInt(hex.slice(1, 7), 16);
  return [value >> 16, (value >> 8) & 255, value & 255];
}

function formatChannel(value: number): string {
  return Math.round(value).toString(16).padStart(2, '0');
}

export function applyOpacity(hex: string, opacity: number): string {
  return opacity >= 1 ? hex : `${hex}${formatChannel(opacity * 255)}`;
}

export function mixColors(from: string, to: string, fraction: number): string {
  if (fraction === 1) return to;
  const toChannels = parseChannels(to);
  const channels = parseChannels(from).map(
    (value, index) => value + ((toChannels[index] ?? value) - value) * fraction,
  );
  return `#${channels.map(formatChannel).join('')}`;
}

/** True for a colour that is mostly white. */
export function isPaleColor(hex: string): boolean {
  return Math.min(...parseChannels(hex)) >= MIN_PALE_CHANNEL;
}

/** True also for black and white. */
export function isGrayColor(hex: string): boolean {
  const channels = parseChannels(hex);
  return Math.max(...channels) - Math.min(...channels) <= MAX_GRAY_CHROMA;
}

/** The colour that differs from `darkBase` as the pale `hex` differs from white, in the same hue. */
export function transferTint(hex: string, darkBase: string): string {
  const channels = parseChannels(hex);
  const whiteness = Math.min(...channels);
  const grayness = 255 - Math.max(...channels);
  const tinted = parseChannels(darkBase).map(
    (base, index) => base + ((channels[index] ?? 0) - whiteness) * 0.7 + grayness * 0.4,
  );
  return `#${tinted.map(formatChannel).join('')}`;
}

function toLinear(channel: number): number {
  const value = channel / 255;
  return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
}

/** A cache: each drawn shape needs several luminances, and a view has few colours. */
const luminancesByHex = new Map<string, number>();

function getLuminance(hex: string): number {
  const knownLuminance = luminancesByHex.get(hex);
  if (knownLuminance !== undefined) return knownLuminance;
  const [red, green, blue] = parseChannels(hex);
  const luminance = 0.2126 * toLinear(red) + 0.7152 * toLinear(green) + 0.0722 * toLinear(blue);
  if (luminancesByHex.size >= MAX_CACHED_LUMINANCE_COUNT) luminancesByHex.clear();
  luminancesByHex.set(hex, luminance);
  return luminance;
}

/** The WCAG contrast ratio, from 1 to 21. */
export function getContrast(first: string, second: string): number {
  const ratio = (getLuminance(first) + 0.05) / (getLuminance(second) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

export function isDarkColor(hex: string): boolean {
  return getContrast(hex, WHITE) > getContrast(hex, BLACK);
}

/** Lightens or darkens `hex` just enough to reach `minContrast` on `background`. */
export function ensureContrast(hex: string, background: string, minContrast: number): string {
  if (getContrast(hex, background) >= minContrast) return hex;
  const extreme = isDarkColor(background) ? WHITE : BLACK;
  for (let fraction = MIX_STEP; fraction < 1; fraction += MIX_STEP) {
    const color = mixColors(hex, extreme, fraction);
    if (getContrast(color, background) >= minContrast) return color;
  }
  return extreme;
}
