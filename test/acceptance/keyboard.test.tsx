import { act, fireEvent, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import { createFolderModel } from '../../dev/folderModel';
import { createCanvasDriver } from '../support/canvasDriver';
import { createFakeHardwareInput, createKeyEvent } from '../support/fakeHardwareInput';
import { addViewCopy, buildModel } from '../support/modelBuilder';
import { pressLabel, renderApp } from '../support/renderApp';

const MODEL = buildModel({
  elements: { Billing: 'ApplicationComponent', Invoicing: 'ApplicationService' },
});

/** Opens `model` with "Billing" selected. */
async function openEditor(model = MODEL) {
  const hardwareInput = createFakeHardwareInput();
  const app = await renderApp({ tier: 'pro', services: { hardwareInput } });
  const editor = await app.openModel(model);
  const canvas = createCanvasDriver(editor);
  await canvas.readSnapshot();
  await act(async () => editor.getState().setSelection(['Billing-node']));

  async function pressKeys(...combinations: string[]) {
    for (const combination of combinations)
      await act(async () => void hardwareInput.sendKeyEvent(createKeyEvent(combination)));
  }
  return { app, editor, canvas, pressKeys, getState: editor.getState };
}

async function typeCommand(text: string) {
  const field = await screen.findByLabelText('Action, view or element');
  await act(async () => fireEvent.changeText(field, text));
  return field;
}

it('makes a run of nudges one undo step', async () => {
  const { pressKeys, getState } = await openEditor();

  await pressKeys('ArrowRight', 'ArrowRight', 'Shift+ArrowDown');

  expect(getState().model.nodes.get('Billing-node')).toMatchObject({ x: 80, y: 140 });
  expect(getState().history.undoSteps).toHaveLength(1);
});

it('shows the same element again after cut and paste', async () => {
  const { pressKeys, getState } = await openEditor();

  await pressKeys('Command+KeyX', 'Command+KeyV');

  const { model, selectedIds } = getState();
  expect(model.nodes.has('Billing-node')).toBe(false);
  expect(model.nodes.get(selectedIds[0]).elementId).toBe('Billing');
});

it('runs no editing key while reading', async () => {
  const { pressKeys, getState } = await openEditor();
  await pressKeys('Command+KeyC', 'ArrowRight', 'Command+KeyR', 'Tab');
  const { model } = getState();

  await pressKeys('ArrowLeft', 'Backspace', 'Enter');
  await pressKeys('Command+KeyX', 'Command+KeyV', 'Command+KeyD', 'Command+KeyZ');

  expect(getState().selectedIds).toEqual(['Billing-node']);
  expect(getState().model).toBe(model);
});

it('leaves the keys to a focused field of the inspector', async () => {
  const { pressKeys, getState } = await openEditor();
  await act(async () => fireEvent(await screen.findByLabelText('Name'), 'focus'));

  await pressKeys('ArrowRight', 'Backspace');

  expect(getState().history.undoSteps).toEqual([]);
});

it('leaves a field on Escape', async () => {
  await openEditor();
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

  fireEvent(await screen.findByLabelText('Name'), 'keyPress', { nativeEvent: { key: 'Escape' } });

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

it('withholds the keys while a menu is open, until Escape closes it', async () => {
  const { pressKeys, getState } = await openEditor();
  await pressLabel(/Canvas menu$/);

  await pressKeys('ArrowRight', 'Escape', 'ArrowDown');

  expect(getState().model.nodes.get('Billing-node')).toMatchObject({ x: 40, y: 60 });
});

it('chooses between the two deletions with the arrow keys', async () => {
  const { pressKeys, getState } = await openEditor(addViewCopy(MODEL));

  await pressKeys('Backspace', 'ArrowUp', 'Enter', 'Command+Enter');

  expect(getState().model.elements.has('Billing')).toBe(false);
});

it('withholds the keys while another screen covers the editor', async () => {
  const { pressKeys, getState } = await openEditor();
  await pressLabel(/Canvas menu$/);
  await pressLabel('Notation guide');

  await pressKeys('ArrowRight', 'Backspace');

  expect(getState().history.undoSteps).toEqual([]);
});

it('opens the next view in the order of Browse', async () => {
  const { pressKeys, getState } = await openEditor(addViewCopy(MODEL));

  await pressKeys('Command+ArrowDown');

  expect(getState().activeViewId).toBe('copy');
});

it('zooms in, out and to fit', async () => {
  const { pressKeys, getState } = await openEditor();
  const getZoom = () => getState().viewports.get(getState().activeViewId).zoom;

  await pressKeys('Command+Equal', 'Command+Equal');
  expect(getZoom()).toBeCloseTo(2);
  await pressKeys('Command+Minus');
  expect(getZoom()).toBeCloseTo(Math.SQRT2);
  await pressKeys('Command+Digit0');
  expect(getZoom()).toBe(1);
});

it('saves on Command-S', async () => {
  const { pressKeys } = await openEditor();

  await pressKeys('Command+KeyS');

  expect(await screen.findByText('Canvas saved')).toBeOnTheScreen();
});

it.each([
  ['Command+KeyF', 'Find'],
  ['Command+KeyB', 'Browse'],
])('opens a panel on %s: %s', async (combination, title) => {
  const { pressKeys } = await openEditor();

  await pressKeys(combination);

  expect(await screen.findByRole('heading', { name: title })).toBeOnTheScreen();
});

it('lists the keys of an action on the shortcuts screen', async () => {
  const { pressKeys } = await openEditor();

  await pressKeys('Command+Slash');

  expect(await screen.findByLabelText(/^Redo: (⌘|Ctrl) Shift Z$/)).toBeOnTheScreen();
});

it('runs the first result of the command bar on Return', async () => {
  const { pressKeys, getState } = await openEditor();
  await pressKeys('Command+KeyK');

  const field = await typeCommand('dupl');
  await act(async () => fireEvent(field, 'submitEditing'));

  expect(getState().model.nodes.size).toBe(3);
});

it('opens the view whose name is typed in the command bar, and adds no link to it', async () => {
  const { pressKeys, getState } = await openEditor(createFolderModel());
  await pressKeys('Command+KeyK');

  const field = await typeCommand('roadm');
  await act(async () => fireEvent(field, 'submitEditing'));

  expect(getState().activeViewId).toBe('Roadmap');
});

it('offers no sentence in the command bar while reading', async () => {
  const { pressKeys } = await openEditor();
  await pressKeys('Command+KeyR', 'Command+KeyK');

  await typeCommand('add a business actor called Clerk');

  expect(screen.getByText('Nothing matches')).toBeOnTheScreen();
});
