import fc from 'fast-check';
import { XMLValidator } from 'fast-xml-parser';
import { readFileSync } from 'node:fs';

import { createNotationModel } from '../../../dev/notationModel';
import { applyOrThrow, buildModel } from '../../../test/support/modelBuilder';
import { getFirstView } from '../../model/queries/queries';
import type { Model, ViewNode } from '../../model/records';
import { createViewSvg } from './viewSvg';

const createSvg = (model: Model) => createViewSvg(model, getFirstView(model).id);
const listTagNames = (svg: string) => new Set(svg.match(/(?<=<)\w+/g));
const readText = (svg: string) => svg.replace(/<[^>]*>/g, '');

function buildStyledModel(style: ViewNode['style'], imageBytes = new Uint8Array()): Model {
  const model = buildModel({ elements: { A: 'Node', B: 'Node' } });
  return {
    ...model,
    nodes: new Map([...model.nodes].map(([id, node]) => [id, { ...node, style }])),
    images: new Map([['logo', { id: 'logo', mediaType: 'image/png', bytes: imageBytes }]]),
  };
}

it('draws the whole notation as well-formed XML with finite numbers', () => {
  const svg = createSvg(createNotationModel());

  expect(XMLValidator.validate(svg)).toBe(true);
  expect(svg).not.toMatch(/NaN|Infinity|undefined/);
});

it('keeps the names of a view that is 50,000 units wide', () => {
  const model = buildModel({ elements: { Near: 'Node', Far: { type: 'Node', x: 50_000, y: 0 } } });

  expect(readText(createSvg(model))).toMatch(/Near[^]*Far/);
});

it('keeps a wrapped name searchable', () => {
  const model = buildModel({ elements: { 'Customer relationship management': 'Node' } });

  expect(readText(createSvg(model))).toContain('Customer relationship management');
});

it('writes any name as text', () => {
  const fragment = fc.constantFrom(
    '<script>',
    '</text>',
    ']]>',
    '&',
    '"',
    '\u0000',
    '\ud800',
    'a ',
  );
  const model = buildModel({ elements: { A: 'Node' } });
  const allowedNames = [...listTagNames(createSvg(model))];
  fc.assert(
    fc.property(fc.array(fragment), (fragments) => {
      const element = { ...model.elements.get('A'), name: fragments.join('') };
      const canvas = { ...model.canvas, name: element.name };
      const svg = createSvg({ ...model, canvas, elements: new Map([['A', element]]) });

      expect(XMLValidator.validate(svg)).toBe(true);
      expect(allowedNames).toEqual(expect.arrayContaining([...listTagNames(svg)]));
    }),
    { seed: 1 },
  );
});

it('draws the colour legend', () => {
  const model = buildModel({ elements: { A: 'Node' } });
  const colored = applyOrThrow(model, [
    {
      type: 'updateElement',
      id: 'A',
      fields: { properties: [{ name: 'Life', value: 'Retired' }] },
    },
    { type: 'updateView', id: getFirstView(model).id, fields: { colorPropertyName: 'Life' } },
  ]);

  expect(readText(createSvg(colored))).toMatch(/Life\s+Retired\s+No value/);
});

it('writes a translucent fill as a colour and an opacity', () => {
  const svg = createSvg(buildStyledModel({ fillColor: { hex: '#336699', opacity: 40 } }));

  expect(svg).toContain('fill="#336699" fill-opacity="0.4"');
});

it('fills with a gradient that it defines', () => {
  const svg = createSvg(buildStyledModel({ gradientSide: 'top' }));

  expect(svg).toMatch(/<linearGradient id="(definition-0)"[^]*fill="url\(#\1\)"/);
});

it('embeds an image once, however often it is shown', () => {
  const svg = createSvg(buildStyledModel({ imageId: 'logo' }, readFileSync('assets/logo.png')));

  expect(svg.match(/data:image\/png/g)).toHaveLength(1);
  expect(svg.match(/<use /g)).toHaveLength(2);
});

it.each([
  ['damaged', 'not an image'],
  ['an SVG', '<svg width="9" height="9"><image href="https://example.com/a.png"/></svg>'],
])('does not embed an image that is %s', (_, content) => {
  const svg = createSvg(buildStyledModel({ imageId: 'logo' }, Buffer.from(content)));

  expect(svg).not.toContain('href');
});

it('gives an empty view a blank picture', () => {
  expect(createSvg(buildModel())).toContain('width="32" height="32"');
});
