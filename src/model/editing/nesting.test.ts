import { applyOrThrow, buildModel } from '../../../test/support/modelBuilder';
import { getNestingOffer } from './nesting';

const model = buildModel({
  elements: {
    Server: 'Node',
    Database: 'SystemSoftware',
    Queue: 'SystemSoftware',
    File: 'Artifact',
    Plan: 'Gap',
  },
  relationships: [['Server', 'assignment', 'Queue']],
});

it('offers the structural relationships, the most usual first', () => {
  expect(getNestingOffer(model, 'Server-node', ['Database-node'])?.options.types).toEqual([
    'assignment',
    'composition',
    'aggregation',
    'realization',
  ]);
});

it('offers only what fits every nested element', () => {
  expect(
    getNestingOffer(model, 'Server-node', ['Database-node', 'File-node'])?.options,
  ).toMatchObject({
    target: { name: '2 elements' },
    types: ['assignment'],
  });
});

it('offers nothing for elements that are already related', () => {
  expect(getNestingOffer(model, 'Server-node', ['Queue-node'])).toBeUndefined();
});

it('offers nothing when no structural relationship fits', () => {
  expect(getNestingOffer(model, 'Server-node', ['Plan-node'])).toBeUndefined();
});

it('relates the parent to each unrelated child', () => {
  const offer = getNestingOffer(model, 'Server-node', ['Database-node', 'Queue-node', 'File-node']);

  const result = applyOrThrow(model, offer?.buildCommands('assignment') ?? []);

  expect([...result.relationships.values()].map(({ targetId }) => targetId)).toEqual([
    'Queue',
    'Database',
    'File',
  ]);
});
