import { buildModel } from '../../../test/support/modelBuilder';
import { createTestStores } from '../../../test/support/testServices';
import { EXPORT_FORMATS } from '../../exchange/exportFormats';
import { loadCanvas } from '../../storage/canvasLoading';
import { createDatabase } from '../../storage/database';

const MODEL = buildModel({
  elements: { CRM: 'ApplicationComponent', Sales: 'BusinessProcess', Server: 'Node' },
  relationships: [
    ['CRM', 'serving', 'Sales'],
    ['Server', 'serving', 'Sales'],
  ],
});
const REVERSED_MODEL = { ...MODEL, elements: new Map([...MODEL.elements].reverse()) };

async function openSavedCanvas() {
  const { stores, services, connection } = await createTestStores({ tier: 'pro' });
  const library = stores.library.getState();
  library.addCanvas(MODEL);
  const editor = await library.openCanvas(MODEL.canvas.id);
  const saveCanvas = () => library.saveCanvas(MODEL.canvas.id);
  await saveCanvas();
  return {
    editor,
    async executeAndSave(command) {
      editor.getState().execute([command]);
      await saveCanvas();
    },
    readElementRows: () => connection.getRows('SELECT rowid, id FROM elements ORDER BY rowid', []),
    async saveAndReload() {
      await saveCanvas();
      return loadCanvas(createDatabase(services.openDatabase), MODEL.canvas.id);
    },
  };
}

describe.each(['exchange', 'archi'])('the %s export after Undo of a deletion', (format) => {
  const { exportModel } = EXPORT_FORMATS[format];

  it('is as before', async () => {
    const { editor, executeAndSave } = await openSavedCanvas();
    await executeAndSave({ type: 'deleteRecords', ids: ['CRM'] });

    editor.getState().undo();

    expect(exportModel(editor.getState().model)).toEqual(exportModel(MODEL));
  });

  it('is as before once the canvas is saved and loaded', async () => {
    const { editor, executeAndSave, saveAndReload } = await openSavedCanvas();
    await executeAndSave({ type: 'deleteRecords', ids: ['CRM'] });

    editor.getState().undo();

    expect(exportModel(await saveAndReload())).toEqual(exportModel(MODEL));
  });
});

it('saves the order of replaced content', async () => {
  const { executeAndSave, saveAndReload } = await openSavedCanvas();

  await executeAndSave({ type: 'replaceContent', content: REVERSED_MODEL });

  expect([...(await saveAndReload()).elements.keys()]).toEqual(['Server', 'Sales', 'CRM']);
});

it('restores a record to its position across an undone reordering', async () => {
  const { editor, executeAndSave, saveAndReload } = await openSavedCanvas();
  await executeAndSave({ type: 'deleteRecords', ids: ['Sales'] });
  const { model } = editor.getState();
  const content = { ...model, elements: new Map([...model.elements].reverse()) };
  await executeAndSave({ type: 'replaceContent', content });

  editor.getState().undo();
  editor.getState().undo();

  expect([...(await saveAndReload()).elements.keys()]).toEqual(['CRM', 'Sales', 'Server']);
});

it('changes no other rowid to save Undo of a deletion', async () => {
  const { editor, executeAndSave, saveAndReload, readElementRows } = await openSavedCanvas();
  const expectedRows = await readElementRows();
  await executeAndSave({ type: 'deleteRecords', ids: ['CRM', 'Sales'] });

  editor.getState().undo();
  await saveAndReload();

  expect(await readElementRows()).toEqual(expectedRows);
});

it('restores the order when another restored record has taken the rowid', async () => {
  const { editor, executeAndSave, saveAndReload } = await openSavedCanvas();
  await executeAndSave({ type: 'deleteRecords', ids: ['Sales'] });
  await executeAndSave({ type: 'deleteRecords', ids: ['CRM'] });
  editor.getState().undo();
  await saveAndReload();

  editor.getState().undo();

  expect([...(await saveAndReload()).elements.keys()]).toEqual(['CRM', 'Sales', 'Server']);
});
