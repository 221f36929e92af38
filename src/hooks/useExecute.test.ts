import { createElement } from 'react';
import { renderToString } from 'react-dom/server';

import { buildModel } from '../../test/support/modelBuilder';
import { createTestStores } from '../../test/support/testServices';
import { AppContext } from '../context/appContext';
import { EditorContext } from '../context/editorContext';
import { useExecute } from './useExecute';

async function renderExecute() {
  const { services, stores } = await createTestStores({ tier: 'pro' });
  const library = stores.library.getState();
  const { canvasId } = library.addCanvas(buildModel({ elements: { CRM: 'Node' } }));
  const editor = await library.openCanvas(canvasId);
  const executes = [];
  function Probe() {
    executes.push(useExecute());
    return null;
  }
  const probe = createElement(EditorContext, { value: editor }, createElement(Probe));
  renderToString(createElement(AppContext, { value: { services, stores } }, probe));
  return { execute: executes[0], editor };
}

it('applies no command of an atomic batch in which one is rejected', async () => {
  const { execute, editor } = await renderExecute();
  const commands = ['CRM', 'missing'].map((id) => ({
    type: 'updateElement',
    id,
    fields: { name: 'ERP' },
  }));

  execute(commands, 'user', { isAtomic: true });

  expect(editor.getState().model.elements.get('CRM').name).toBe('CRM');
});
