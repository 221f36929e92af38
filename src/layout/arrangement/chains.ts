import type { Link, Vertex } from './siblingGraph';

function listOutgoingLinks(vertex: Vertex): Link[] {
  return vertex.links.filter((link) => link.direction === 'right' && link.source === vertex);
}

/** Flows in both directions between two vertices are an exchange, not a chain. */
function releaseExchanges(vertices: readonly Vertex[]): void {
  const exchangeLinks = vertices
    .flatMap(listOutgoingLinks)
    .filter(
      ({ source, target, isTriggering }) =>
        !isTriggering && listOutgoingLinks(target).some((link) => link.target === source),
    );
  for (const link of exchangeLinks) link.direction = 'any';
}

function measureChain(vertex: Vertex): void {
  for (const { target } of listOutgoingLinks(vertex))
    vertex.chainWidth = Math.max(vertex.chainWidth, vertex.width + target.chainWidth);
}

/**
 * Prepares the triggering and flow links to read left to right. A depth-first search takes the
 * direction from each link that closes a cycle, and sets the `chainWidth` of each vertex.
 */
export function analyzeChains(vertices: readonly Vertex[]): void {
  releaseExchanges(vertices);
  const targets = new Set(vertices.flatMap(listOutgoingLinks).map(({ target }) => target));
  const visited = new Set<Vertex>();
  const onPath = new Set<Vertex>();
  const stack: { vertex: Vertex; pendingLinks: Link[] }[] = [];
  const visitVertex = (vertex: Vertex) => {
    if (visited.has(vertex)) return;
    visited.add(vertex);
    onPath.add(vertex);
    stack.push({ vertex, pendingLinks: listOutgoingLinks(vertex) });
  };

  for (const start of [...vertices.filter((vertex) => !targets.has(vertex)), ...vertices]) {
    visitVertex(start);
    for (let frame = stack.at(-1); frame; frame = stack.at(-1)) {
      const link = frame.pendingLinks.pop();
      if (link && onPath.has(link.target)) link.direction = 'any';
      else if (link) visitVertex(link.target);
      else {
        measureChain(frame.vertex);
        onPath.delete(frame.vertex);
        stack.pop();
      }
    }
  }
}

/** Pushes each target of a chain to the right of its source. */
export function orderChains(vertices: readonly Vertex[]): void {
  const sourcesFirst = [...vertices].sort((first, second) => second.chainWidth - first.chainWidth);
  for (const { source, target } of sourcesFirst.flatMap(listOutgoingLinks))
    target.x = Math.max(target.x, source.x + source.width);
}
