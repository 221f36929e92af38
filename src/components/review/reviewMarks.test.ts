import { applyOrThrow, buildModel } from '../../../test/support/modelBuilder';
import { findMark } from '../../canvas/marks';
import { planMerge } from '../../model/merge/planMerge';
import { buildReviewMarks } from './reviewMarks';

const BASE = buildModel({
  elements: { Shop: 'ApplicationComponent', Server: 'Node' },
  relationships: [['Server', 'serving', 'Shop']],
});

const renameShop = (name) => ({ type: 'updateElement', id: 'Shop', fields: { name } });
const MOVE_SHOP = { type: 'moveNodes', ids: ['Shop-node'], offset: { x: 0, y: 200 } };
const DELETE_SERVER = { type: 'deleteRecords', ids: ['Server'] };

function getMark(itemId, { local = [], incoming, isAccepted = true }) {
  const [ours, theirs] = [local, incoming].map((commands) => applyOrThrow(BASE, commands));
  const plan = planMerge({ base: BASE, ours, theirs });
  const acceptedKeys = new Set(isAccepted ? plan.changes.map(({ key }) => key) : []);
  return findMark(buildReviewMarks(plan, acceptedKeys), BASE, itemId);
}

it('signs and dims a deleted element', () => {
  expect(getMark('Server-node', { incoming: [DELETE_SERVER] })).toMatchObject({
    badge: '−',
    isDimmed: true,
  });
});

it('dims the relationship of a deleted element without a sign', () => {
  expect(getMark('Server-serving-Shop-connection', { incoming: [DELETE_SERVER] })).toEqual({
    tone: 'error',
    isDimmed: true,
  });
});

it('does not mark a declined deletion', () => {
  expect(getMark('Server-node', { incoming: [DELETE_SERVER], isAccepted: false })).toBeUndefined();
});

it('shows the conflict of an element whose node also moved', () => {
  const edits = { local: [renameShop('A')], incoming: [renameShop('B'), MOVE_SHOP] };

  expect(getMark('Shop-node', edits).badge).toBe('!');
});
