import { BAKERY_XML, BAKERY_ZIP } from '../../../test/support/archiFiles';
import { importOrThrow } from '../../../test/support/exchangeFiles';

const { model, messages } = importOrThrow(BAKERY_ZIP);

it('reports nothing about a file that uses every setting', () => {
  expect(messages).toEqual([]);
});

it.each([
  ['kitchen-1', { figure: 'symbol', textAlignment: 'left', fillColor: { opacity: 100 } }],
  ['baker-1', { figure: 'box', textAlignment: 'center', textPosition: 'top' }],
  ['baker-1', { lineColor: { hex: '#804000' }, isLineColorDerived: false, gradientSide: 'right' }],
  ['baker-1', { labelExpression: '${name}\n${property:Shift}' }],
  ['recipe-1', { imageSource: 'custom', imagePosition: 'topLeft', isIconVisible: false }],
  ['title', { figure: 'borderless', textAlignment: 'right' }],
  ['key', { legend: { hasElements: true, hasRelationships: false, rowsPerColumn: 8 } }],
  ['actor', { figure: 'actor' }],
  ['logo', { figure: 'image', imageId: 'images/loaf.png', lineStyle: 'none' }],
])('gives node %s the style %j', (id, expectedStyle) => {
  expect(model.nodes.get(id).style).toMatchObject(expectedStyle);
});

it.each([
  ['bakes-1', { labelPosition: 'source' }],
  ['reads-1', { lineWidth: 2, isLabelHidden: true, labelAnchor: 'topRight' }],
  ['remark', { lineStyle: 'dashed', targetArrowhead: 'open' }],
])('gives connection %s the style %j', (id, expectedStyle) => {
  expect(model.connections.get(id).style).toEqual(expectedStyle);
});

it('reads a sketch with Manhattan routing', () => {
  expect(model.views.get('ideas')).toMatchObject({ kind: 'sketch', routing: 'manhattan' });
});

it.each([
  ['folders', 'staff', 'Steward'],
  ['nodes', 'later', 'Due'],
  ['connections', 'bakes-1', 'Reviewed'],
])('keeps the properties of %s', (table, id, expectedName) => {
  expect(model[table].get(id).properties[0].name).toBe(expectedName);
});

describe('the upgrades that Archi applies to an old version', () => {
  const readStyle = (version: string, id: string) =>
    importOrThrow(BAKERY_XML.replace('5.0.0', version)).model.nodes.get(id).style;

  it('swap the figures of a business object before 5.0.0', () => {
    expect(readStyle('4.9.0', 'recipe-1').figure).toBe('symbol');
  });

  it('put the name of a group on the left before 4.4.0', () => {
    expect(readStyle('4.0.0', 'later').textAlignment).toBe('left');
  });

  it('give an outline the opacity of its fill in 4.4.0', () => {
    expect(readStyle('4.4.0', 'baker-1').lineColor.opacity).toBeCloseTo(78.4, 1);
  });
});
