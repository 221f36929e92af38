import { containsPoint, type Bounds, type Point } from '../geometry/bounds';
import { getDistanceToPolyline, getSegments } from '../geometry/polyline';
import { sampleInk, type InkStroke } from './ink';
import { getCore, getHeader, type SketchNode, type SketchView } from './sketchView';

const SAMPLE_COUNT = 240;
/** A node that contains this fraction of the samples is hit, even if none is in its core. */
const MIN_INK_FRACTION = 0.4;
/** A single pass through a node's core counts as accidental. */
const MIN_CORE_PASS_COUNT = 2;
/** In screen points. */
const CONNECTION_HIT_RADIUS = 12;
const MIN_CONNECTION_INK_FRACTION = 0.15;

function getFraction(samples: readonly Point[], isHit: (sample: Point) => boolean): number {
  return samples.filter(isHit).length / samples.length;
}

function containsMostSamples(bounds: Bounds, samples: readonly Point[]): boolean {
  return getFraction(samples, (sample) => containsPoint(bounds, sample)) >= MIN_INK_FRACTION;
}

function isLeafHit({ bounds }: SketchNode, samples: readonly Point[]): boolean {
  const core = getCore(bounds);
  const entries = getSegments(samples).filter(
    ([start, end]) => !containsPoint(core, start) && containsPoint(core, end),
  );
  return entries.length >= MIN_CORE_PASS_COUNT || containsMostSamples(bounds, samples);
}

function findConnectionId(samples: readonly Point[], { connections, zoom }: SketchView) {
  const hitRadius = CONNECTION_HIT_RADIUS / zoom;
  return connections
    .map(({ id, route }) => ({
      id,
      fraction: getFraction(samples, (sample) => getDistanceToPolyline(sample, route) <= hitRadius),
    }))
    .filter(({ fraction }) => fraction >= MIN_CONNECTION_INK_FRACTION)
    .sort((first, second) => second.fraction - first.fraction)[0]?.id;
}

/** The nodes under `scribble`; else the connection; else the container whose name it covers. */
export function findScribbledIds(scribble: InkStroke, view: SketchView): string[] {
  const samples = sampleInk([scribble], SAMPLE_COUNT);
  const leaves = view.nodes.filter((node) => !node.isContainer && isLeafHit(node, samples));
  if (leaves.length > 0) return leaves.map(({ id }) => id);
  const id =
    findConnectionId(samples, view) ??
    view.nodes.find((node) => node.isContainer && containsMostSamples(getHeader(node), samples))
      ?.id;
  return id === undefined ? [] : [id];
}
