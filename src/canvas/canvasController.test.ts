import { generateModel, nameRelationships } from '../../dev/benchmarks/generatedModel';
import { createHeadlessCanvas } from '../../dev/headlessCanvas';
import { isLabelDrawn } from './scene/labelPosition';

function runFrames(canvas, frameCount: number): void {
  for (let index = 0; index < frameCount; index += 1) canvas.runFrame();
}

it('presents frames until one is complete', () => {
  const onFrame = jest.fn(() => 'complete').mockReturnValueOnce('partial');

  runFrames(createHeadlessCanvas(generateModel({ elementCount: 2 }), { onFrame }), 5);

  expect(onFrame).toHaveBeenCalledTimes(2);
});

it('presents frames until the labels on screen are placed', () => {
  let visibleConnections = [];
  const canvas = createHeadlessCanvas(nameRelationships(generateModel({ elementCount: 210 })), {
    onFrame({ scene, surfaceBounds }) {
      visibleConnections = scene.findShapes(surfaceBounds).filter(({ route }) => route);
      return 'complete';
    },
  });

  runFrames(canvas, 100);

  expect(new Set(visibleConnections.map(isLabelDrawn))).toEqual(new Set([true]));
});
