import { runTask } from '../../tasks/pausableTask';
import type { RouteSegment } from './segments';
import { assignTracks } from './tracks';

it('separates a chain of overlapping segments that is longer than its strip is wide', () => {
  const strip = { index: 0, start: 0, end: 10, center: 5 };
  const segments = Array.from({ length: 30 }, (_, index): RouteSegment => ({
    routeIndex: index,
    isHorizontal: true,
    sign: 1,
    strip,
    from: 2 * index,
    to: 2 * index + 3,
    previous: undefined,
    next: undefined,
    track: strip.center,
  }));

  runTask(assignTracks(segments));

  expect(segments.filter(({ track }, index) => track === segments[index + 1]?.track)).toEqual([]);
});
