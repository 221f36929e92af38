import { ELEMENT_DEFINITIONS, ELEMENT_TYPES, type ElementType } from '../../notation/elementTypes';
import { addSuffixS } from './inflection';
import { combinePhrases, PhraseTable, splitPhrases } from './phraseTable';

/** How certainly a phrase states a type. A weak word is also common in names: "Product catalogue". */
export const STRENGTH = { weak: 1, strong: 2, full: 3 } as const;

type Strength = (typeof STRENGTH)[keyof typeof STRENGTH];

export interface TypeWord {
  /** The first is the default. A relationship or an existing element can select another. */
  types: readonly ElementType[];
  strength: Strength;
  isPlural: boolean;
  /** True for a word that stays in a name that it follows: "the sales team". */
  isDescriptive: boolean;
}

type Synonyms = [phrases: string, ...types: ElementType[]];

const FULL_SYNONYMS: Synonyms[] = [
  ['app component, software component, application module', 'ApplicationComponent'],
  ['applications component, software application', 'ApplicationComponent'],
  ['app service, it service', 'ApplicationService'],
  ['app interface', 'ApplicationInterface'],
  ['app function', 'ApplicationFunction'],
  ['app process', 'ApplicationProcess'],
  ['app event', 'ApplicationEvent'],
  ['app collaboration', 'ApplicationCollaboration'],
  ['app interaction', 'ApplicationInteraction'],
  ['business roll', 'BusinessRole'],
  ['business capability, strategy capability', 'Capability'],
  ['business goal, strategic goal', 'Goal'],
  ['business requirement', 'Requirement'],
  ['business driver', 'Driver'],
  ['business outcome', 'Outcome'],
  ['business product', 'Product'],
  ['data entity', 'DataObject'],
  ['technology node, infrastructure node, server node', 'Node'],
  ['technology artifact', 'Artifact'],
  ['systems software, piece of system software', 'SystemSoftware'],
  ['communications network', 'CommunicationNetwork'],
  ['communication path', 'Path'],
  ['piece of equipment', 'Equipment'],
  [combinePhrases('tech, technical, infrastructure', 'service'), 'TechnologyService'],
  [combinePhrases('tech, technical, infrastructure', 'interface'), 'TechnologyInterface'],
  [combinePhrases('tech, technical, infrastructure', 'function'), 'TechnologyFunction'],
  [combinePhrases('tech, technical, infrastructure', 'process'), 'TechnologyProcess'],
  [combinePhrases('tech, technical, infrastructure', 'event'), 'TechnologyEvent'],
];

const STRONG_SYNONYMS: Synonyms[] = [
  ['actor', 'BusinessActor'],
  ['role', 'BusinessRole'],
  ['app, component, microservice, subcomponent', 'ApplicationComponent'],
  ['node', 'Node'],
  ['capability', 'Capability'],
  ['stakeholder', 'Stakeholder'],
  ['goal, objective', 'Goal'],
  ['requirement', 'Requirement'],
  ['constraint', 'Constraint'],
  ['principle', 'Principle'],
  ['artifact, artefact', 'Artifact'],
  ['deliverable', 'Deliverable'],
  ['plateau', 'Plateau'],
  ['grouping', 'Grouping'],
  ['junction', 'AndJunction', 'OrJunction'],
];

const WEAK_SYNONYMS: Synonyms[] = [
  ['process', 'BusinessProcess', 'ApplicationProcess', 'TechnologyProcess'],
  ['function', 'BusinessFunction', 'ApplicationFunction', 'TechnologyFunction'],
  ['event', 'BusinessEvent', 'ApplicationEvent', 'TechnologyEvent', 'ImplementationEvent'],
  ['interface', 'ApplicationInterface', 'BusinessInterface', 'TechnologyInterface'],
  ['collaboration', 'BusinessCollaboration', 'ApplicationCollaboration', 'TechnologyCollaboration'],
  ['interaction', 'BusinessInteraction', 'ApplicationInteraction', 'TechnologyInteraction'],
  ['object', 'BusinessObject', 'DataObject'],
  ['application', 'ApplicationComponent'],
  ['software, operating system, middleware, dbms', 'SystemSoftware'],
  ['person, organisation, company', 'BusinessActor'],
  ['roll', 'BusinessRole'],
  ['activity, workflow, step, task', 'BusinessProcess'],
  ['stage, phase', 'BusinessProcess', 'ValueStream', 'WorkPackage'],
  ['aim, ambition', 'Goal'],
  ['principal', 'Principle'],
  ['project, programme, initiative', 'WorkPackage'],
  ['milestone', 'ImplementationEvent'],
  ['group', 'Grouping'],
];

const DESCRIPTIVE_SYNONYMS: Synonyms[] = [
  ['system', 'ApplicationComponent', 'SystemSoftware', 'Node'],
  ['module, tool, platform', 'ApplicationComponent'],
  ['service', 'ApplicationService', 'BusinessService', 'TechnologyService'],
  ['server', 'Node', 'Device', 'SystemSoftware'],
  ['team, department, business unit, user', 'BusinessActor', 'BusinessRole'],
  ['api, endpoint, user interface', 'ApplicationInterface'],
  ['mobile app, web app, web application, website', 'ApplicationComponent'],
  ['database', 'DataObject', 'SystemSoftware', 'Node', 'Artifact', 'ApplicationComponent'],
  ['data, dataset, data store', 'DataObject', 'BusinessObject'],
  ['document', 'BusinessObject', 'Representation', 'DataObject'],
  ['file', 'Artifact', 'DataObject'],
  [combinePhrases('web, database, application, app, mail, file', 'server'), 'Node', 'Device'],
  ['cluster, virtual machine, vm', 'Node'],
  ['laptop, router, firewall, mainframe, load balancer', 'Device', 'Node'],
  ['network, lan', 'CommunicationNetwork', 'DistributionNetwork'],
  ['data centre, data center, factory, building', 'Facility'],
  ['machine', 'Equipment', 'Device', 'Node'],
];

const IRREGULAR_PLURALS = new Map([
  ['person', 'people'],
  ['plateau', 'plateaus, plateaux'],
  ['course of action', 'courses of action'],
  ['piece of equipment', 'pieces of equipment'],
]);

function createEntries(synonyms: Synonyms[], strength: Strength, isDescriptive = false) {
  return synonyms.flatMap(([phrases, ...types]) =>
    splitPhrases(phrases).flatMap((phrase): [string, TypeWord][] => {
      const word = { types, strength, isDescriptive, isPlural: false };
      const plural = { ...word, isPlural: true };
      return [
        [`${phrase}, ${phrase} element`, word],
        [`${IRREGULAR_PLURALS.get(phrase) ?? addSuffixS(phrase)}, ${phrase} elements`, plural],
      ];
    }),
  );
}

const LABELS = ELEMENT_TYPES.map((type): Synonyms => [
  ELEMENT_DEFINITIONS[type].label.toLowerCase(),
  type,
]);

export const TYPE_WORDS = new PhraseTable<TypeWord>([
  ...createEntries(
    [...LABELS.filter(([label]) => label.includes(' ')), ...FULL_SYNONYMS],
    STRENGTH.full,
  ),
  ...createEntries(STRONG_SYNONYMS, STRENGTH.strong),
  ...createEntries([...LABELS, ...WEAK_SYNONYMS], STRENGTH.weak),
  ...createEntries(DESCRIPTIVE_SYNONYMS, STRENGTH.weak, true),
]);

/** The words, other than its label, that the voice builder accepts for `type`. */
export function getTypeSynonyms(type: ElementType): string[] {
  return [...FULL_SYNONYMS, ...STRONG_SYNONYMS, ...WEAK_SYNONYMS, ...DESCRIPTIVE_SYNONYMS]
    .filter(([, ...types]) => types.includes(type))
    .flatMap(([phrases]) => splitPhrases(phrases));
}
