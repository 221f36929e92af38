import { buildModel } from '../../../../test/support/modelBuilder';
import { createEditorStore } from '../../../stores/editor/editorStore';
import { buildMenuItems, getActionStatus } from './action';

function createState({ isReadOnly = false, isReading = false } = {}) {
  return createEditorStore(buildModel({}), { tier: 'pro', isReadOnly }, { isReading }).getState();
}

function createAction(title, fields = {}) {
  return { title, icon: 'add', run: jest.fn(), ...fields };
}

it.each([{ isReadOnly: true }, { isReading: true }])(
  'makes an edit unavailable with %j',
  (mode) => {
    const status = getActionStatus(createAction('Delete', { isEdit: true }), createState(mode));

    expect(status).toMatchObject({ isAvailable: false, isEnabled: false });
  },
);

it('lists a disabled action and omits an unavailable one', () => {
  const section = [
    createAction('Undo', { isEnabled: () => false }),
    createAction('Reverse', { isAvailable: () => false }),
  ];

  const items = buildMenuItems([section], createState(), jest.fn());

  expect(items).toMatchObject([{ label: 'Undo', isDisabled: true }]);
});

it('puts dividers only between sections that have an available action', () => {
  const sections = [
    [createAction('Reverse', { isAvailable: () => false })],
    [createAction('Copy'), createAction('Paste')],
    [createAction('Delete')],
  ];

  const items = buildMenuItems(sections, createState(), jest.fn());

  expect(items.map(({ hasDividerAbove }) => hasDividerAbove)).toEqual([false, false, true]);
});
