import { collectSubtreeIds } from '../../src/model/queries/queries';
import { getViewElements } from '../../src/model/queries/viewElements';
import {
  ARCHISURANCE,
  findNode,
  findView,
  listByType,
  listNewViews,
  listNodes,
  type SuiteCase,
} from './suiteCase';

const COOPERATION_VIEW = 'Application Cooperation View';
const STRUCTURE_VIEW = 'Application Structure View';

export const VIEW_CASES: SuiteCase[] = [
  {
    id: 'group',
    request: 'Group Bank System and Financial Application at the top, as "Payments"',
    fileName: ARCHISURANCE,
    viewName: COOPERATION_VIEW,
    permitted: { viewRearranged: [COOPERATION_VIEW] },
    checkOutcome({ before, after }) {
      const nodes = listNodes(after, COOPERATION_VIEW);
      const group = nodes.find(({ label }) => label === 'Payments');
      const memberIds = collectSubtreeIds(after, group ? [group.id] : []);
      const others = nodes.filter(({ id }) => !memberIds.has(id));
      return {
        'both are in the group': ['Bank System', 'Financial Application'].every(
          (name) => group && findNode(after, COOPERATION_VIEW, name)?.parentId === group.id,
        ),
        'it is above the rest': others.every(({ y }) => group && y >= group.y + group.height),
        'the rest has not moved': others.every((node) => node === before.nodes.get(node.id)),
      };
    },
  },
  {
    id: 'lifecycle',
    request: 'Give each application a Lifecycle and colour this view by it',
    fileName: ARCHISURANCE,
    viewName: COOPERATION_VIEW,
    checkOutcome({ after }) {
      const view = findView(after, COOPERATION_VIEW);
      const components = (view ? getViewElements(after, view.id) : []).filter(
        ({ type }) => type === 'ApplicationComponent',
      );
      return {
        'each has a Lifecycle': components.every(({ properties }) =>
          properties.some(({ name, value }) => name === 'Lifecycle' && value !== ''),
        ),
        'the view is coloured by it': view?.colorPropertyName === 'Lifecycle',
      };
    },
  },
  {
    id: 'views',
    request: 'Delete the All Shapes view, and rename the Layered View to Overview',
    fileName: ARCHISURANCE,
    permitted: { viewDeleted: ['2. All Shapes'] },
    checkOutcome: ({ before, after }) => ({
      'the view is deleted': !findView(after, '2. All Shapes'),
      'the other is renamed':
        findView(after, 'Overview')?.id === findView(before, 'Layered View')?.id,
    }),
  },
  {
    id: 'highlight',
    request: 'Mark Risk Assessment in red, with a note that it is replaced in 2028',
    fileName: ARCHISURANCE,
    viewName: STRUCTURE_VIEW,
    checkOutcome({ before, after }) {
      const [previous, node] = [before, after].map((model) =>
        findNode(model, STRUCTURE_VIEW, 'Risk Assessment'),
      );
      return {
        'its style has changed': node?.style !== previous?.style,
        'a note has the year': listNodes(after, STRUCTURE_VIEW).some(({ label }) =>
          label.includes('2028'),
        ),
      };
    },
  },
  {
    id: 'team',
    request: 'Make a view of the data objects and the applications that use them',
    fileName: ARCHISURANCE,
    viewName: 'Layered View',
    mode: 'multi',
    checkOutcome(outcome) {
      const { after } = outcome;
      const shown = listNewViews(outcome).flatMap(({ id }) => getViewElements(after, id));
      return {
        'a new view has the data objects':
          listByType(after, 'DataObject').filter((element) => shown.includes(element)).length >= 3,
        'it has their applications': ['Policy Data Management', 'Claim Data Management'].every(
          (name) => shown.some((element) => element.name === name),
        ),
      };
    },
  },
];
