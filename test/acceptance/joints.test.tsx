import { screen } from '@testing-library/react-native';

import { createCanvasDriver } from '../support/canvasDriver';
import { buildJointModel, JOINT_CONNECTION_ID } from '../support/jointModel';
import { renderApp } from '../support/renderApp';

it('check 4: a joint dragged to (113, 47) lands at (120, 40), and a long press removes it', async () => {
  const app = await renderApp();
  const editor = await app.openModel(buildJointModel());
  const canvas = createCanvasDriver(editor);
  const getJoints = () => editor.getState().model.connections.get(JOINT_CONNECTION_ID)?.joints;
  await canvas.tapConnection('Web shop', 'Billing');

  await canvas.dragBetween({ x: 200, y: 100 }, { x: 113, y: 47 });
  expect(getJoints()).toEqual([{ x: 120, y: 40 }]);

  await canvas.longPressAt({ x: 120, y: 40 });
  expect(getJoints()).toEqual([]);
  expect(await screen.findByText('Joint deleted')).toBeOnTheScreen();
});
