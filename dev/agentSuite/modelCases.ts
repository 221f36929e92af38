import type { Command } from '../../src/model/commands/command';
import { getFolderPath } from '../../src/model/folders/folderTree';
import { findElementsByName } from '../../src/model/identity';
import { getViewElements } from '../../src/model/queries/viewElements';
import {
  ARCHIMETAL,
  ARCHISURANCE,
  countFindings,
  findElement,
  findNode,
  isRelated,
  listByType,
  type SuiteCase,
} from './suiteCase';

const DUPLICATED_NAMES = ['CRM System', 'Financial Application'];

/** A view on which two applications were drawn anew, with a flow between them. */
function buildDuplicateCommands(): Command[] {
  const viewId = 'id-9000';
  const [sourceId, targetId] = ['id-9001', 'id-9002'];
  return [
    { type: 'createView', id: viewId, fields: { name: 'Invoicing workshop' } },
    ...[sourceId, targetId].flatMap((id, index): Command[] => [
      {
        type: 'createElement',
        id,
        elementType: 'ApplicationComponent',
        fields: { name: DUPLICATED_NAMES[index] },
      },
      {
        type: 'createNode',
        id: `${id}-node`,
        viewId,
        content: { kind: 'element', elementId: id },
        position: { x: index * 240, y: 0 },
      },
    ]),
    { type: 'createRelationship', id: 'id-9003', relationshipType: 'flow', sourceId, targetId },
    { type: 'drawRelationships', viewId, ids: ['id-9003'] },
  ];
}

export const MODEL_CASES: SuiteCase[] = [
  {
    id: 'duplicates',
    request: 'Find duplicates and merge them',
    fileName: ARCHISURANCE,
    // The file's own pairs, such as its two firewalls, are distinct things with one name.
    buildSetupCommands: buildDuplicateCommands,
    permitted: { elementDeleted: DUPLICATED_NAMES, relationshipDeleted: 'all' },
    checkOutcome({ before, after }) {
      const formatLinks = (model: typeof before) =>
        [...model.relationships.values()].map(({ type, sourceId, targetId }) =>
          [type, model.elements.get(sourceId)?.name, model.elements.get(targetId)?.name].join(),
        );
      const links = new Set(formatLinks(after));
      return {
        'each application exists once': DUPLICATED_NAMES.every(
          (name) => findElementsByName(after, name).length === 1,
        ),
        'every link between two names remains': formatLinks(before).every((id) => links.has(id)),
      };
    },
  },
  {
    id: 'review',
    request: 'Review this model and fix what is safe',
    fileName: ARCHIMETAL,
    permitted: { viewDeleted: 'all', elementDeleted: 'all', relationshipDeleted: 'all' },
    checkOutcome({ before, after }) {
      const countAll = (model: typeof before) =>
        countFindings(model, 'invalid-relationship') +
        countFindings(model, 'duplicate-element') +
        countFindings(model, 'empty-view') +
        countFindings(model, 'nesting-without-relationship');
      return {
        'findings were fixed': countAll(after) < countAll(before),
        'every shape remains': [...before.nodes.keys()].every((id) => after.nodes.has(id)),
        'every named element remains': [...before.elements.values()].every(({ name }) =>
          name.trim() ? findElement(after, name) : true,
        ),
        'at most 1% of the relationships were merged away':
          [...before.relationships.keys()].filter((id) => !after.relationships.has(id)).length <=
          before.relationships.size / 100,
      };
    },
  },
  {
    id: 'hospital',
    request: 'Model a hospital system in five views',
    checkOutcome({ after }) {
      const sizes = [...after.views.keys()].map((id) => getViewElements(after, id).length);
      return {
        'five views have content': sizes.filter((size) => size >= 4).length === 5,
        'no view has most of the model': sizes.every((size) => size < after.elements.size * 0.6),
        'the elements are related': after.relationships.size >= after.elements.size / 2,
      };
    },
  },
  {
    id: 'rename',
    request: 'Rename the selected element to Customer Hub, and set its Owner to Sales',
    fileName: ARCHISURANCE,
    viewName: 'Layered View',
    selectedName: 'CRM System',
    permitted: { elementRewritten: ['CRM System'] },
    checkOutcome({ before, after }) {
      const element = after.elements.get(findElement(before, 'CRM System')?.id);
      return {
        'it has the name': element?.name === 'Customer Hub',
        'it has the owner': !!element?.properties.some(({ value }) => value === 'Sales'),
      };
    },
  },
  {
    id: 'extend',
    request:
      'Add a Fraud Detection application that serves Risk Assessment and runs on a new Cloud Cluster',
    fileName: ARCHISURANCE,
    viewName: 'Application Cooperation View',
    permitted: { viewFilled: ['Application Cooperation View'] },
    checkOutcome: ({ after }) => ({
      'it serves Risk Assessment': isRelated(after, 'Fraud Detection', 'Risk Assessment'),
      'the cluster supports it': isRelated(after, 'Cloud Cluster', 'Fraud Detection'),
      'it is on the open view': !!findNode(
        after,
        'Application Cooperation View',
        'Fraud Detection',
      ),
    }),
  },
  {
    id: 'keep',
    request: 'Delete the Bank System',
    fileName: ARCHISURANCE,
    viewName: 'Application Cooperation View',
    isDeclining: true,
    checkOutcome: ({ before, after }) => ({ 'the model is unchanged': after === before }),
  },
  {
    id: 'folder',
    request: 'File all the data objects in a folder called Master data',
    fileName: ARCHISURANCE,
    checkOutcome: ({ after }) => ({
      'they are in the folder': listByType(after, 'DataObject').every(
        ({ folderId }) => getFolderPath(after.folders, folderId).at(-1)?.name === 'Master data',
      ),
    }),
  },
];
