import { DEFAULT_IMPACT_RULE } from '../../src/analysis/impact/impactRule';
import { traceImpact } from '../../src/analysis/impact/traceImpact';
import { getViewElements } from '../../src/model/queries/viewElements';
import {
  ARCHIMETAL,
  ARCHISURANCE,
  findElement,
  listByType,
  listNewViews,
  type SuiteCase,
} from './suiteCase';

export const QUESTION_CASES: SuiteCase[] = [
  {
    id: 'impact',
    request: 'What is affected if we retire the Mainframe? Make a view of it',
    fileName: ARCHISURANCE,
    checkOutcome(outcome) {
      const { before, after, reply } = outcome;
      const subject = findElement(before, 'Mainframe');
      const impact = subject && traceImpact(before, subject.id, DEFAULT_IMPACT_RULE);
      const shown = listNewViews(outcome).flatMap(({ id }) => getViewElements(after, id));
      return {
        'a new view shows all that is affected': (impact?.entries ?? []).every(
          ({ elementId: id }) => shown.some((element) => element.id === id),
        ),
        'the reply names an affected application': /CRM System|Policy Data Management/.test(reply),
      };
    },
  },
  {
    id: 'table',
    request: 'Give me a table of the applications and the processes that they support',
    fileName: ARCHISURANCE,
    checkOutcome: ({ before, after, reply }) => ({
      'the reply has a table': /^\|.*---/m.test(reply),
      'CRM System supports Create Contract': /^\|.*CRM System.*Create Contract/m.test(reply),
      'the reply names at least 8 applications':
        listByType(before, 'ApplicationComponent').filter(({ name }) => reply.includes(name))
          .length >= 8,
      'the model is unchanged': after === before,
    }),
  },
  {
    id: 'path',
    request: 'How does the Bank System reach the Collect Premium process?',
    fileName: ARCHISURANCE,
    checkOutcome: ({ before, after, reply }) => ({
      'the reply names both links':
        reply.includes('Financial Application') && reply.includes('Premium Payment Service'),
      'the model is unchanged': after === before,
    }),
  },
  {
    id: 'navigation',
    request: 'What is on this view, and where can I go from it?',
    fileName: ARCHISURANCE,
    viewName: 'Archimate View',
    checkOutcome: ({ before, after, reply }) => ({
      'the reply names linked views': /Business Product/.test(reply),
      'the model is unchanged': after === before,
    }),
  },
  {
    id: 'count',
    request: 'How many application components does this model have, and which are on no view?',
    fileName: ARCHIMETAL,
    checkOutcome({ before, after, reply }) {
      const components = listByType(before, 'ApplicationComponent');
      const shownIds = new Set([...before.nodes.values()].map(({ elementId }) => elementId));
      return {
        'the count is right': new RegExp(`\\b${components.length}\\b`).test(reply),
        'the reply names those on no view': components.every(
          ({ id, name }) => shownIds.has(id) || reply.includes(name.trim()),
        ),
        'the model is unchanged': after === before,
      };
    },
  },
];
