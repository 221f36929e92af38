import { buildElementFile, buildViewFile, importOrThrow } from '../../test/support/exchangeFiles';
import { applyOrThrow } from '../../test/support/modelBuilder';
import { exportModel } from './exportModel';

function exportAgain(xml: string): string {
  return exportModel(importOrThrow(xml).model);
}

/** A file with the viewpoint "viewpoint", the folder "other", and a folder with the given content. */
function buildFolderFile(folderContent: string): string {
  const folders = `<item><label>Mine</label>${folderContent}</item><item identifier="other"/>`;
  const viewpoint = '<viewpoint identifier="viewpoint"><name>P</name><modelingNote/></viewpoint>';
  return buildViewFile('').replace(
    '<views>',
    `<organizations>${folders}</organizations><views><viewpoints>${viewpoint}</viewpoints>`,
  );
}

it.each(['other', 'viewpoint', 'm'])('keeps a folder item that refers to "%s"', (id) => {
  const item = `<item identifierRef="${id}"/>`;

  expect(exportAgain(buildFolderFile(item))).toContain(item);
});

it('reports a folder item that refers to nothing', () => {
  expect(importOrThrow(buildFolderFile('<item identifierRef="gone"/>')).messages).toEqual([
    'Links to something missing were removed (1): an entry in folder “Mine”.',
  ]);
});

it('keeps a modelling note without documentation', () => {
  expect(exportAgain(buildFolderFile(''))).toContain('<modelingNote/>');
});

it("does not take an extension's tag for the element's name", () => {
  const xml = buildElementFile('<x:name xmlns:x="urn:vendor">Code</x:name><name>Server</name>');

  expect(importOrThrow(xml).model.elements.get('a').name).toBe('Server');
});

it('reports that a model with a blank name is given one', () => {
  expect(importOrThrow(buildViewFile('').replace('>M<', '> <')).messages).toEqual([
    'The model has no name, so Lintel gave it one.',
  ]);
});

it('reports that the model shares its identifier with an element', () => {
  expect(importOrThrow(buildViewFile('').replace('"m"', '"a"')).messages).toEqual([
    'Identifiers that were used twice were made unique (1): model “M”.',
  ]);
});

it('does not report the whitespace around a reference', () => {
  expect(importOrThrow(buildViewFile('').replace('source="a"', 'source=" a "')).messages).toEqual(
    [],
  );
});

it('reports that a folder shares its identifier with an element', () => {
  const xml = buildFolderFile('<item identifier="a"><label>Twin</label></item>');

  expect(importOrThrow(xml).messages).toEqual([
    'Identifiers that were used twice were made unique (1): folder “Twin”.',
  ]);
});

describe('a note with links', () => {
  const xml = buildViewFile(
    `<node identifier="n" xsi:type="Label" x="0" y="0" w="9" h="9" conceptRef="a" xpathPart="name">
      <viewRef ref="v"/><viewRef ref="w"/></node>`,
  ).replace('</diagrams>', '<view identifier="w"><name>Detail</name></view></diagrams>');

  function exportWithout(id: string): string {
    return exportModel(
      applyOrThrow(importOrThrow(xml).model, [{ type: 'deleteRecords', ids: [id] }]),
    );
  }

  it('keeps its link to a part of a concept', () => {
    expect(exportAgain(xml)).toContain('conceptRef="a" xpathPart="name"');
  });

  it('keeps all its view links', () => {
    expect(exportAgain(xml).match(/<viewRef.*/g)).toEqual([
      '<viewRef ref="v"/>',
      '<viewRef ref="w"/>',
    ]);
  });

  it('loses the link to a deleted concept', () => {
    expect(exportWithout('a')).not.toContain('conceptRef');
  });

  it('loses the link to a deleted view', () => {
    expect(exportWithout('w').match(/<viewRef.*/g)).toEqual(['<viewRef ref="v"/>']);
  });
});
