import { createCanvasHarness } from '../../test/support/canvasHarness';
import type { Command } from '../model/commands/command';

jest.useFakeTimers();

const MOVE_C: Command = { type: 'moveNodes', ids: ['C-node'], offset: { x: 400, y: 0 } };
const RENAME_C: Command = { type: 'updateElement', id: 'C', fields: { name: 'CRM' } };

it('shows a laid-out node between its two positions', () => {
  const canvas = createCanvasHarness({ delegate: { isMotionReduced: false } });
  canvas.editor.getState().execute([MOVE_C], 'layout');
  canvas.renderFrame();
  expect(canvas.renderFrame(194)?.shapes?.[0]?.bounds.x).toBe(850);
});

it('shows a layout at once when motion is reduced', () => {
  const canvas = createCanvasHarness({ delegate: { isMotionReduced: true } });
  canvas.editor.getState().execute([MOVE_C], 'layout');
  expect(canvas.renderFrame()?.shapes).toBeUndefined();
});

it.each([
  ['agent', ['C-node']],
  ['voice', ['C-node']],
  ['user', undefined],
] as const)('highlights a change from %s as %j', (source, expectedIds) => {
  const canvas = createCanvasHarness();
  canvas.editor.getState().execute([RENAME_C], source);
  expect(canvas.renderFrame()?.highlight?.ids).toEqual(expectedIds);
});

it('removes a highlight after three seconds', () => {
  const canvas = createCanvasHarness();
  canvas.editor.getState().execute([RENAME_C], 'agent');
  canvas.renderFrame();
  expect(canvas.renderFrame(3000)?.highlight).toBeUndefined();
});
