import { applyOrThrow, buildModel } from '../../../test/support/modelBuilder';
import { isOverlapping } from '../../geometry/bounds';
import { getNodeLabel } from '../appearance/labels/itemLabels';
import { getFirstView } from '../queries/queries';
import { buildAnnotationCommands } from './annotationCreation';

const model = applyOrThrow(buildModel({ elements: { A: 'Node', B: 'Goal' } }), [
  { type: 'createView', id: 'hosting', fields: { name: 'Hosting' } },
]);
const VIEW_LINK = { kind: 'viewLink', referencedViewId: 'hosting' };

function addAnnotation(annotation) {
  const { commands, nodeId } = buildAnnotationCommands(model, getFirstView(model).id, annotation);
  return applyOrThrow(model, commands).nodes.get(nodeId);
}

it.each([{ kind: 'title' }, { kind: 'legend' }, VIEW_LINK])(
  'adds a $kind clear of the content',
  (annotation) => {
    const node = addAnnotation(annotation);
    expect([...model.nodes.values()].filter((other) => isOverlapping(other, node))).toEqual([]);
  },
);

it("starts a title as the view's name without a border", () => {
  expect(addAnnotation({ kind: 'title' })).toMatchObject({
    label: 'Main view',
    style: { figure: 'borderless' },
  });
});

it('labels a link with the name of its view', () => {
  expect(getNodeLabel(model, addAnnotation(VIEW_LINK))).toBe('Hosting');
});
