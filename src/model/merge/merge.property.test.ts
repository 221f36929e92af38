import { assertMergeLaw, MERGE_LAWS } from '../../../test/support/mergeLaws';
import { addViewCopy, buildModel, nestNode } from '../../../test/support/modelBuilder';

const BASE = addViewCopy(
  nestNode(
    buildModel({
      elements: {
        A: 'ApplicationComponent',
        B: 'ApplicationComponent',
        C: 'Node',
        D: 'Grouping',
        J: 'AndJunction',
        E: 'BusinessRole',
        F: 'DataObject',
      },
      relationships: [
        ['A', 'serving', 'B'],
        ['C', 'serving', 'A'],
        ['A', 'flow', 'J'],
        ['J', 'flow', 'B'],
        ['B', 'serving', 'E'],
      ],
    }),
    'F-node',
    'D-node',
  ),
);

it.each(Object.entries(MERGE_LAWS))('%s', (_, law) => assertMergeLaw(law, BASE, 150));
