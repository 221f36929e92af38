import { generateModel, nameRelationships } from '../../dev/benchmarks/generatedModel';
import { createEditorStore } from '../stores/editor/editorStore';
import { createScene } from './scene/scene';
import { createSceneTracker } from './sceneTracker';

const largeModel = nameRelationships(generateModel({ elementCount: 200 }));

function openView(model) {
  const editor = createEditorStore(model, { tier: 'pro', isReadOnly: false });
  const tracker = createSceneTracker(editor.getState());
  return {
    editor,
    tracker,
    getCompleteShapes: () =>
      createScene(editor.getState().model, editor.getState().activeViewId).shapes,
    runAllFrames() {
      while (tracker.advanceEffects(16));
    },
  };
}

it('places the labels of a small view before its first frame', () => {
  const { tracker, getCompleteShapes } = openView(
    nameRelationships(generateModel({ elementCount: 30 })),
  );

  expect(tracker.getScene().shapes).toEqual(getCompleteShapes());
});

describe('a large view', () => {
  it('opens before its labels are placed', () => {
    expect(openView(largeModel).tracker.getScene().hasPendingLabels()).toBe(true);
  });

  it('has the same labels after its frames as when all are placed at once', () => {
    const { tracker, runAllFrames, getCompleteShapes } = openView(largeModel);

    runAllFrames();

    expect(tracker.getScene().shapes).toEqual(getCompleteShapes());
  });

  it('redraws the labels that it has placed', () => {
    const { tracker, runAllFrames } = openView(largeModel);

    runAllFrames();

    expect(tracker.takeDirtyAreas()).not.toEqual([]);
  });

  it('places all labels when it is edited between two frames', () => {
    const { editor, tracker, getCompleteShapes } = openView(largeModel);
    for (let frameIndex = 0; frameIndex < 4; frameIndex += 1) tracker.advanceEffects(16);

    editor.getState().execute([{ type: 'deleteRecords', ids: ['element-20'] }]);
    tracker.synchronize(editor.getState(), true);

    expect(tracker.getScene().shapes).toEqual(getCompleteShapes());
  });
});
