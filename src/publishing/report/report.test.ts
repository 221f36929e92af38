import { addViewCopy, applyOrThrow, buildModel } from '../../../test/support/modelBuilder';
import { runTask } from '../../tasks/pausableTask';
import { getFirstView } from '../../model/queries/queries';
import type { Model } from '../../model/records';
import { createReport } from './report';
import { createViewPage } from './viewPage';

const DATE = new Date(2027, 2, 9);
const MODEL = addViewCopy(
  buildModel({
    name: 'Harbour',
    elements: { Ledger: 'ApplicationComponent', Clerk: 'BusinessActor' },
    relationships: [['Ledger', 'serving', 'Clerk']],
  }),
);
const MAIN_ID = getFirstView(MODEL).id;

const createHtml = (model: Model, viewIds = [MAIN_ID]) =>
  runTask(createReport(model, viewIds, DATE)).html;

/** The words inside the first element of this name. */
function readElement(html: string, tagName: string): string {
  const [element] = new RegExp(`<${tagName}[ >][^]*?</${tagName}>`).exec(html);
  return element.replace(/(<[^>]*>|\s)+/g, ' ').trim();
}

describe('a report', () => {
  it('starts with the name, the number of views and the date', () => {
    expect(readElement(createHtml(MODEL), 'header')).toBe('Harbour 1 view · 9 March 2027');
  });

  it('lists the chosen views in the chosen order', () => {
    const html = createHtml(MODEL, ['copy', MAIN_ID]);

    expect(readElement(html, 'nav')).toBe('Contents 1 Copy 2 Main view');
  });

  it('names the types on a view in its legend', () => {
    expect(readElement(createHtml(MODEL), 'figcaption')).toBe(
      'Business actor Application component Serving',
    );
  });

  it('lists the elements by layer, with only the columns that have content', () => {
    const properties = [{ name: 'Owner', value: 'Finance' }];
    const model = applyOrThrow(MODEL, [
      { type: 'updateElement', id: 'Ledger', fields: { properties } },
    ]);

    expect(readElement(createHtml(model), 'table')).toBe(
      'Name Type Properties Clerk Business actor Ledger Application component Owner: Finance',
    );
  });

  it('sets a description as paragraphs and lists', () => {
    const fields = { description: 'Steps:\n- Freeze\n- Move' };
    const model = applyOrThrow(MODEL, [{ type: 'updateView', id: MAIN_ID, fields }]);

    expect(createHtml(model)).toMatch(
      /Steps:<\/p><ul><li>.*Freeze.*<\/li><li>.*Move.*<\/li><\/ul>/,
    );
  });

  it('says that a view is empty', () => {
    const model = buildModel();

    expect(createHtml(model, [getFirstView(model).id])).toContain('This view is empty.');
  });

  it('writes markup in any field as text', () => {
    const text = '"><img src=x>';
    const fields = { name: text, description: `${text}\n- ${text}` };
    const properties = [{ name: text, value: text }];
    const model = applyOrThrow({ ...MODEL, canvas: { ...MODEL.canvas, ...fields } }, [
      { type: 'createFolder', id: 'folder', fields: { name: text } },
      { type: 'moveToFolder', ids: [MAIN_ID], folderId: 'folder' },
      { type: 'createSpecialization', id: 'kind', conceptType: 'BusinessActor', name: text },
      { type: 'setSpecialization', ids: ['Clerk'], specializationId: 'kind' },
      { type: 'updateElement', id: 'Ledger', fields: { ...fields, properties } },
      {
        type: 'updateView',
        id: MAIN_ID,
        fields: { ...fields, viewpoint: text, colorPropertyName: text },
      },
    ]);

    const html = createHtml(model);

    expect(html).toContain('&quot;&gt;&lt;img src=x&gt;');
    expect(html).not.toContain('<img');
  });

  it('refers to nothing outside itself', () => {
    expect(createHtml(MODEL)).not.toMatch(/<script|<link|@import|src=|href="[^#]|url\([^#]/);
  });

  it('pauses with rising progress', () => {
    expect([...createReport(MODEL, [MAIN_ID, 'copy'], DATE)]).toEqual([0.25, 0.5, 0.75, 1]);
  });
});

describe('a printed view', () => {
  it.each([
    [2000, 0, 'landscape'],
    [0, 2000, 'portrait'],
  ])('that reaches to (%d, %d) is in %s', (x, y, orientation) => {
    const model = buildModel({ elements: { A: 'Node', B: { type: 'Node', x, y } } });

    expect(createViewPage(model, getFirstView(model).id).orientation).toBe(orientation);
  });

  it('holds no name from outside the given area', () => {
    const { html } = createViewPage(MODEL, MAIN_ID, { x: 0, y: 0, width: 150, height: 150 });

    expect(html).toContain('Ledger');
    expect(html).not.toContain('Clerk');
  });

  it('names only the types inside the given area in its legend', () => {
    const { html } = createViewPage(MODEL, MAIN_ID, { x: 0, y: 0, width: 100, height: 150 });

    expect(readElement(html, 'figcaption')).toBe('Application component');
  });

  it('does not exist for an area without shapes', () => {
    expect(createViewPage(MODEL, MAIN_ID, { x: 0, y: 900, width: 99, height: 99 })).toBeUndefined();
  });
});
