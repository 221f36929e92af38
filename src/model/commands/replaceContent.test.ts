import { applyOrThrow, buildModel, buildModelOfSize } from '../../../test/support/modelBuilder';
import { applyDiff, invertDiff } from '../history/diff';
import { applyCommands } from './applyCommands';

const MODEL = buildModel({
  elements: { Shop: 'ApplicationComponent', Server: 'Node' },
  relationships: [['Server', 'serving', 'Shop']],
});

function replaceContent(content, tier = 'pro') {
  return applyCommands(MODEL, [{ type: 'replaceContent', content }], tier);
}

describe('replaceContent', () => {
  it('gives the content under the id of the canvas', () => {
    const content = buildModel({ name: 'Other', elements: { Clerk: 'BusinessRole' } });

    expect(replaceContent(content).model).toEqual({
      ...content,
      canvas: { ...content.canvas, id: MODEL.canvas.id },
    });
  });

  it('has an inverse that restores the model', () => {
    const { model, diff } = replaceContent(buildModelOfSize(3));

    expect(applyDiff(model, invertDiff(diff))).toEqual(MODEL);
  });

  it('leaves equal records out of the diff', () => {
    const content = applyOrThrow(MODEL, [{ type: 'deleteRecords', ids: ['Shop-node'] }]);
    const elements = new Map(JSON.parse(JSON.stringify([...content.elements])));

    expect(replaceContent({ ...content, elements }).diff.elements).toEqual([]);
  });

  it('rejects content with a dangling reference', () => {
    const { rejections } = replaceContent({ ...MODEL, elements: new Map() });

    expect(rejections).toEqual([{ code: 'recordNotFound', recordId: 'Server' }]);
  });

  it('rejects content over the limit of the free tier', () => {
    const { rejections } = replaceContent(buildModelOfSize(26), 'free');

    expect(rejections).toEqual([{ code: 'elementLimitReached', maxElementCount: 25 }]);
  });
});
