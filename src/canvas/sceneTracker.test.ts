import { generateModel, nameRelationships } from '../../dev/benchmarks/generatedModel';
import { createEditorStore } from '../stores/editor/editorStore';
import { isLabelDrawn } from './scene/labelPosition';
import { createScene } from './scene/scene';
import { compareStacking } from './scene/shapes';
import { createSceneTracker } from './sceneTracker';

const WHOLE_CANVAS = { x: -1e6, y: -1e6, width: 2e6, height: 2e6 };
const largeModel = nameRelationships(generateModel({ elementCount: 320 }));

function openView(model) {
  const editor = createEditorStore(model, { tier: 'pro', isReadOnly: false });
  const tracker = createSceneTracker(editor.getState());

  /** Returns the shapes that the frame draws. */
  function runFrame() {
    tracker.getScene().placeLabels(16);
    return tracker.getScene().findShapes(WHOLE_CANVAS);
  }

  return {
    tracker,
    runFrame,
    runAllFrames() {
      runFrame();
      while (tracker.getScene().hasPendingLabels) tracker.getScene().placeLabels(16);
      return runFrame();
    },
    execute(command) {
      editor.getState().execute([command]);
      tracker.updateScene(editor.getState(), true);
    },
    getCompleteShapes() {
      const { model: currentModel, activeViewId } = editor.getState();
      return createScene(currentModel, activeViewId).listShapes().sort(compareStacking);
    },
  };
}

it('places the labels of a small view before its first frame', () => {
  const view = openView(nameRelationships(generateModel({ elementCount: 30 })));

  expect(view.runFrame()).toEqual(view.getCompleteShapes());
});

describe('a large view', () => {
  it('is drawn before its labels are placed', () => {
    const view = openView(largeModel);

    view.runFrame();

    expect(view.tracker.getScene().hasPendingLabels).toBe(true);
  });

  it('has the same labels after its frames as when all are placed at once', () => {
    const view = openView(largeModel);

    expect(view.runAllFrames()).toEqual(view.getCompleteShapes());
  });

  it('redraws the labels that it has placed', () => {
    const view = openView(largeModel);

    view.runAllFrames();

    expect(view.tracker.getScene().takeDirtyAreas()).not.toEqual([]);
  });

  it('has the same labels when it is edited between two frames', () => {
    const view = openView(largeModel);
    for (let frameIndex = 0; frameIndex < 4; frameIndex += 1) view.runFrame();

    view.execute({ type: 'deleteRecords', ids: ['element-20'] });

    expect(view.runAllFrames()).toEqual(view.getCompleteShapes());
  });

  it('shows its labels in the first frame after an edit of all its shapes', () => {
    const view = openView(largeModel);
    view.runAllFrames();

    view.execute({ type: 'moveNodes', ids: [...largeModel.nodes.keys()], offset: { x: 40, y: 0 } });

    const connections = view.runFrame().filter(({ kind }) => kind === 'connection');
    expect(connections.filter(isLabelDrawn)).toHaveLength(largeModel.connections.size);
  });

  it('places its labels again after an edit of all its shapes', () => {
    const view = openView(largeModel);
    view.runAllFrames();

    const ids = [...largeModel.nodes.keys()].filter((_, index) => index % 10 !== 0);
    view.execute({ type: 'moveNodes', ids, offset: { x: 40, y: 0 } });

    expect(view.runAllFrames()).toEqual(view.getCompleteShapes());
  });

  it('follows an edit of all its shapes', () => {
    const view = openView(largeModel);
    view.runFrame();

    view.execute({ type: 'moveNodes', ids: [...largeModel.nodes.keys()], offset: { x: 40, y: 0 } });

    expect(view.runAllFrames()).toEqual(view.getCompleteShapes());
  });
});
