import { XMLParser } from 'fast-xml-parser';

const CHILD_TAGS = ['folder', 'element', 'child', 'sourceConnection', 'profile'];
const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  isArray: (name) => CHILD_TAGS.includes(name),
});

/** By class name. The first match applies. */
const FOLDER_TYPES: [RegExp, string][] = [
  [/Relationship$/, 'relations'],
  [/Model$/, 'diagrams'],
  [/^(Resource|Capability|ValueStream|CourseOfAction)$/, 'strategy'],
  [/^(Business|Contract|Representation|Product)/, 'business'],
  [/^(Application|DataObject)/, 'application'],
  [/^(Location|Grouping|Junction)$/, 'other'],
  [/^(WorkPackage|Deliverable|ImplementationEvent|Plateau|Gap)$/, 'implementation_migration'],
  [
    /^(Stakeholder|Driver|Assessment|Goal|Outcome|Principle|Requirement|Constraint|Meaning|Value)$/,
    'motivation',
  ],
  [/./, 'technology'],
];

function collectRecords(tag, tagName: string, parent?) {
  const record = { tag, tagName, parent, className: tag['xsi:type']?.split(':')[1] };
  return [
    record,
    ...CHILD_TAGS.flatMap((name) =>
      (tag[name] ?? []).flatMap((child) => collectRecords(child, name, record)),
    ),
  ];
}

function getTopLevelFolder(record) {
  return record.parent.tagName === 'model' ? record : getTopLevelFolder(record.parent);
}

/** The rules of Archi's model checker, and of its loader, applied to the XML without Lintel's reader. */
export function findArchiViolations(xml: string): string[] {
  const records = collectRecords(parser.parse(xml)['archimate:model'], 'model');
  const recordsById = new Map(records.map((record) => [record.tag.id, record]));
  const find = (id: string) => recordsById.get(id);
  const getConceptId = (id: string) =>
    find(id)?.tag.archimateElement ?? find(id)?.tag.archimateRelationship;

  return records.flatMap((record) => {
    const { tag, tagName, className, parent } = record;
    const isConnection = tagName === 'sourceConnection';
    const relationship = find(tag.archimateRelationship)?.tag;
    const references = ['source', 'target', 'archimateElement', 'archimateRelationship', 'model'];
    const incomingIds = tag.targetConnections?.split(' ') ?? [];
    const violations = {
      'has no id': !tag.id,
      'shares its id': find(tag.id) !== record,
      'refers to nothing': references.some((name) => name in tag && !find(tag[name])),
      'lacks an end':
        (isConnection || className?.endsWith('Relationship')) && !(tag.source && tag.target),
      'shows no element': className === 'DiagramObject' && !tag.archimateElement,
      'shows no relationship': className === 'Connection' && !relationship,
      'links to no view': className === 'DiagramModelReference' && !tag.model,
      'is in the wrong top-level folder':
        tagName === 'element' &&
        getTopLevelFolder(record).tag.type !==
          FOLDER_TYPES.find(([pattern]) => pattern.test(className))[1],
      'is outside its source': isConnection && parent.tag.id !== tag.source,
      'is not named by its target':
        isConnection && !find(tag.target)?.tag.targetConnections?.split(' ').includes(tag.id),
      'names a connection of another target': incomingIds.some(
        (id) => find(id)?.tag.target !== tag.id,
      ),
      'has other ends than its relationship':
        relationship &&
        (getConceptId(tag.source) !== relationship.source ||
          getConceptId(tag.target) !== relationship.target),
      'has a specialization of another type':
        tag.profiles && find(tag.profiles)?.tag.conceptType !== className,
    };
    return Object.entries(violations)
      .filter(([, isViolated]) => isViolated)
      .map(([rule]) => `${tagName} ${tag.id} ${rule}`);
  });
}
