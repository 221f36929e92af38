import { filterGroups, getPaletteGroups, getShortTypeLabel } from './paletteGroups';

function searchTypes(query: string, viewpoint?: string) {
  return filterGroups(getPaletteGroups(viewpoint), query).flatMap(({ types }) => types);
}

it("lists the layers in the notation's order", () => {
  expect(getPaletteGroups(undefined).map(({ title }) => title)).toEqual([
    'Strategy',
    'Business',
    'Application',
    'Technology',
    'Physical',
    'Motivation',
    'Implementation & Migration',
    'Other',
  ]);
});

it("puts the viewpoint's types first", () => {
  expect(getPaletteGroups('Organization')[0]).toMatchObject({
    title: 'Organization viewpoint',
    types: expect.arrayContaining(['BusinessActor', 'BusinessRole']),
  });
});

it('finds types by a part of their label', () => {
  expect(searchTypes('serv')).toEqual([
    'BusinessService',
    'ApplicationService',
    'TechnologyService',
  ]);
});

it('finds a type by its layer and its label', () => {
  expect(searchTypes('technology node')).toEqual(['Node']);
});

it('finds a type of the viewpoint once', () => {
  expect(searchTypes('role', 'Organization')).toEqual(['BusinessRole']);
});

it("drops the layer's name from a tile's label", () => {
  expect(getShortTypeLabel('ApplicationComponent')).toBe('Component');
});
