import type { GlyphName } from './glyphs';

/** The notation's own outline of an element, stretched to a size. Paths start at 0, 0. */
export interface SymbolOutline {
  /** SVG path data that is filled and stroked. */
  body: string;
  /** SVG path data that is only stroked. */
  details?: string;
  /** The margins that text keeps clear of. */
  insets?: { top?: number; right?: number; bottom?: number; left?: number };
}

type OutlineBuilder = (width: number, height: number) => SymbolOutline;

function formatRectangle(x: number, y: number, width: number, height: number): string {
  return `M${x} ${y}h${width}v${height}h${-width}Z`;
}

function getBandHeight(height: number): number {
  return Math.min(12, height / 4);
}

const buildProcess: OutlineBuilder = (width, height) => {
  const head = Math.min(width * 0.3, height * 0.6);
  const edge = height / 5;
  return {
    body: `M0 ${edge}H${width - head}V0L${width} ${height / 2}L${width - head} ${height}V${height - edge}H0Z`,
    insets: { top: edge, right: head / 2, bottom: edge },
  };
};

const buildFunction: OutlineBuilder = (width, height) => {
  const peakHeight = height / 5;
  return {
    body: `M0 ${peakHeight}L${width / 2} 0L${width} ${peakHeight}V${height}L${width / 2} ${height - peakHeight}L0 ${height}Z`,
    insets: { top: peakHeight * 0.7, bottom: peakHeight },
  };
};

const buildService: OutlineBuilder = (width, height) => {
  const radius = Math.min(width, height) / 2;
  const arc = `A${radius} ${height / 2} 0 0 1`;
  return {
    body: `M${radius} 0H${width - radius}${arc} ${width - radius} ${height}H${radius}${arc} ${radius} 0Z`,
    insets: { left: Math.min(radius / 3, 12), right: Math.min(radius / 3, 12) },
  };
};

const buildEvent: OutlineBuilder = (width, height) => {
  const radius = Math.min(width / 3, height / 2);
  const notch = radius * 0.6;
  return {
    body: `M0 0H${width - radius}A${radius} ${height / 2} 0 0 1 ${width - radius} ${height}H0L${notch} ${height / 2}Z`,
    insets: { left: notch * 0.7, right: radius / 3 },
  };
};

const buildValueStream: OutlineBuilder = (width, height) => {
  const tip = Math.min(width / 4, height / 2);
  return {
    body: `M0 0H${width - tip}L${width} ${height / 2}L${width - tip} ${height}H0L${tip} ${height / 2}Z`,
    insets: { left: tip * 0.7, right: tip * 0.6 },
  };
};

const buildCylinder: OutlineBuilder = (width, height) => {
  const radius = Math.min(width / 8, height / 4);
  const right = width - radius;
  const arc = `A${radius} ${height / 2} 0 0`;
  return {
    body: `M${radius} 0H${right}${arc} 1 ${right} ${height}H${radius}${arc} 1 ${radius} 0Z`,
    details: `M${right} 0${arc} 0 ${right} ${height}`,
    insets: { left: radius / 3, right: 2 * radius },
  };
};

const buildObject: OutlineBuilder = (width, height) => ({
  body: formatRectangle(0, 0, width, height),
  details: `M0 ${getBandHeight(height)}H${width}`,
  insets: { top: getBandHeight(height) },
});

const buildContract: OutlineBuilder = (width, height) => {
  const band = getBandHeight(height);
  return {
    body: formatRectangle(0, 0, width, height),
    details: `M0 ${band}H${width}M0 ${height - band}H${width}`,
    insets: { top: band, bottom: band },
  };
};

const buildProduct: OutlineBuilder = (width, height) => ({
  ...buildObject(width, height),
  details: `M0 ${getBandHeight(height)}H${width / 2}V0`,
});

const buildDeliverable: OutlineBuilder = (width, height) => {
  const wave = Math.min(7, height / 8);
  const base = height - wave;
  return {
    body: `M0 0H${width}V${base}Q${width * 0.75} ${base - 2 * wave} ${width / 2} ${base}T0 ${base}Z`,
    insets: { bottom: 1.5 * wave },
  };
};

const buildRepresentation: OutlineBuilder = (width, height) => {
  const { body, insets } = buildDeliverable(width, height);
  const band = Math.min(8, height / 6);
  return { body, details: `M0 ${band}H${width}`, insets: { ...insets, top: band } };
};

const buildComponent: OutlineBuilder = (width, height) => {
  const indent = Math.min(10, width / 8);
  const step = Math.min(10, height / 5);
  const tab = `h${-indent}v${-step}h${indent}v${-step}`;
  const formatTabEdge = (index: number) =>
    `M${indent} ${index * step}h${indent}v${step}h${-indent}`;
  return {
    body: `M${indent} 0H${width}V${height}H${indent}V${4 * step}${tab}${tab}Z`,
    details: formatTabEdge(1) + formatTabEdge(3),
    insets: { left: 2 * indent },
  };
};

const buildNode: OutlineBuilder = (width, height) => {
  const depth = Math.min(12, width / 5, height / 5);
  const front = width - depth;
  return {
    body: `M0 ${depth}L${depth} 0H${width}V${height - depth}L${front} ${height}H0Z`,
    details: `M0 ${depth}H${front}V${height}M${front} ${depth}L${width} 0`,
    insets: { top: depth, right: depth },
  };
};

const buildDevice: OutlineBuilder = (width, height) => {
  const cornerRadius = Math.min(12, height / 5, width / 5);
  const base = height - cornerRadius;
  const corner = `a${cornerRadius} ${cornerRadius} 0 0 1`;
  return {
    body:
      `M${cornerRadius} 0H${width - cornerRadius}${corner} ${cornerRadius} ${cornerRadius}V${base - cornerRadius}${corner} ${-cornerRadius} ${cornerRadius}` +
      `L${width} ${height}H0L${cornerRadius} ${base}${corner} ${-cornerRadius} ${-cornerRadius}V${cornerRadius}${corner} ${cornerRadius} ${-cornerRadius}Z`,
    details: `M${cornerRadius} ${base}H${width - cornerRadius}`,
    insets: { bottom: cornerRadius },
  };
};

const buildArtifact: OutlineBuilder = (width, height) => {
  const fold = Math.min(16, width / 3, height / 3);
  return {
    body: `M0 0H${width - fold}L${width} ${fold}V${height}H0Z`,
    details: `M${width - fold} 0V${fold}H${width}`,
    insets: { right: fold * 0.8 },
  };
};

function getSlant(width: number): number {
  return Math.min(16, width / 5);
}

const buildRequirement: OutlineBuilder = (width, height) => {
  const slant = getSlant(width);
  return {
    body: `M${slant} 0H${width}L${width - slant} ${height}H0Z`,
    insets: { left: slant * 0.6, right: slant * 0.6 },
  };
};

const buildConstraint: OutlineBuilder = (width, height) => {
  const slant = getSlant(width);
  return {
    ...buildRequirement(width, height),
    details: `M${slant * 1.6} 0L${slant * 0.6} ${height}`,
    insets: { left: slant * 1.2, right: slant * 0.6 },
  };
};

const buildValue: OutlineBuilder = (width, height) => {
  const arc = `A${width / 2} ${height / 2} 0 0 1`;
  return {
    body: `M0 ${height / 2}${arc} ${width} ${height / 2}${arc} 0 ${height / 2}Z`,
    insets: { top: height / 10, right: width / 10, bottom: height / 10, left: width / 10 },
  };
};

/** The three control points of each curve, as fractions of the width and height. */
const CLOUD_CURVES = [
  [-0.04, 0.7, -0.04, 0.28, 0.14, 0.26],
  [0.14, 0, 0.4, -0.06, 0.5, 0.1],
  [0.62, -0.08, 0.88, 0.02, 0.87, 0.26],
  [1.04, 0.3, 1.04, 0.7, 0.86, 0.74],
  [0.84, 1, 0.6, 1.06, 0.5, 0.9],
  [0.38, 1.08, 0.13, 0.98, 0.13, 0.74],
];

const buildMeaning: OutlineBuilder = (width, height) => {
  const formatPoints = (fractions: number[]) =>
    fractions.map((fraction, index) => fraction * (index % 2 === 0 ? width : height)).join(' ');
  const curves = CLOUD_CURVES.map((fractions) => `C${formatPoints(fractions)}`);
  return {
    ...buildValue(width, height),
    body: `M${formatPoints([0.13, 0.74])}${curves.join('')}Z`,
  };
};

const OUTLINE_BUILDERS: Partial<Record<GlyphName, OutlineBuilder>> = {
  artifact: buildArtifact,
  component: buildComponent,
  constraint: buildConstraint,
  contract: buildContract,
  deliverable: buildDeliverable,
  device: buildDevice,
  event: buildEvent,
  function: buildFunction,
  meaning: buildMeaning,
  node: buildNode,
  object: buildObject,
  process: buildProcess,
  product: buildProduct,
  representation: buildRepresentation,
  requirement: buildRequirement,
  role: buildCylinder,
  service: buildService,
  value: buildValue,
  valueStream: buildValueStream,
};

/** Undefined for a symbol that keeps its proportions, which is the enlarged glyph. */
export function buildSymbolOutline(
  name: GlyphName,
  width: number,
  height: number,
): SymbolOutline | undefined {
  return OUTLINE_BUILDERS[name]?.(width, height);
}
