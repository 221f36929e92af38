import type { Link, Vertex } from './siblingGraph';

/** Along `x`, a chain is made of triggering and flow links. Along `y`, it is a hierarchy. */
type Axis = 'x' | 'y';

/** A link to a vertex that belongs to the right of, or below, the current one. */
interface Successor {
  link: Link;
  vertex: Vertex;
}

export function listSuccessors(vertex: Vertex, axis: Axis): Successor[] {
  const successors: Successor[] = [];
  for (const link of vertex.links) {
    const { direction, source, target } = link;
    if (source === vertex && direction === (axis === 'x' ? 'right' : 'down'))
      successors.push({ link, vertex: target });
    if (target === vertex && axis === 'y' && direction === 'up')
      successors.push({ link, vertex: source });
  }
  return successors;
}

function getSize(vertex: Vertex, axis: Axis): number {
  return axis === 'x' ? vertex.width : vertex.height;
}

/** Flows in both directions between two vertices do not form a chain. */
function ignoreTwoWayFlows(vertices: readonly Vertex[]): void {
  const twoWayFlows = vertices.flatMap((source) =>
    listSuccessors(source, 'x').filter(
      ({ link, vertex }) =>
        link.isFlow && listSuccessors(vertex, 'x').some((back) => back.vertex === source),
    ),
  );
  for (const { link } of twoWayFlows) link.direction = 'any';
}

/** A depth-first search. A link that closes a cycle cannot keep its direction, and loses it. */
function measureChainsAlong(vertices: readonly Vertex[], axis: Axis): void {
  const successors = vertices.flatMap((vertex) => listSuccessors(vertex, axis));
  const successorVertices = new Set(successors.map(({ vertex }) => vertex));
  const visited = new Set<Vertex>();
  const onPath = new Set<Vertex>();
  const stack: { vertex: Vertex; pending: Successor[] }[] = [];
  const enterVertex = (vertex: Vertex) => {
    if (visited.has(vertex)) return;
    visited.add(vertex);
    onPath.add(vertex);
    stack.push({ vertex, pending: listSuccessors(vertex, axis) });
  };
  const leaveVertex = (vertex: Vertex) => {
    const lengths = listSuccessors(vertex, axis).map((next) => next.vertex.chainLength[axis]);
    vertex.chainLength[axis] = getSize(vertex, axis) + lengths.reduce((a, b) => Math.max(a, b), 0);
    onPath.delete(vertex);
    stack.pop();
  };

  for (const start of [
    ...vertices.filter((vertex) => !successorVertices.has(vertex)),
    ...vertices,
  ]) {
    enterVertex(start);
    for (let frame = stack.at(-1); frame; frame = stack.at(-1)) {
      const next = frame.pending.pop();
      if (!next) leaveVertex(frame.vertex);
      else if (onPath.has(next.vertex)) next.link.direction = 'any';
      else enterVertex(next.vertex);
    }
  }
}

/** Makes the directed links acyclic, and sets the `chainLength` of each vertex. */
export function measureChains(vertices: readonly Vertex[]): void {
  ignoreTwoWayFlows(vertices);
  measureChainsAlong(vertices, 'x');
  measureChainsAlong(vertices, 'y');
}

export function getLongestChain(vertices: readonly Vertex[], axis: Axis): number {
  return vertices.reduce((max, { chainLength }) => Math.max(max, chainLength[axis]), 0);
}

/** Pushes each vertex of a triggering or flow chain to the right of its predecessors. */
export function orderChains(vertices: readonly Vertex[]): void {
  const longestFirst = [...vertices].sort((a, b) => b.chainLength.x - a.chainLength.x);
  for (const source of longestFirst) {
    for (const { vertex } of listSuccessors(source, 'x'))
      vertex.x = Math.max(vertex.x, source.x + source.width);
  }
}
