import { mapInTask, runSubtask, visitInTask, type PausableTask } from '../../../tasks/pausableTask';
import { isSpecializationOf } from '../../../model/folders/specializations';
import type { IdMap } from '../../../model/ids';
import type { Element, Relationship, Specialization } from '../../../model/records';
import type { ElementType } from '../../../notation/elementTypes';
import type { RelationshipType } from '../../../notation/relationshipTypes';
import { describeNamed, describeRelationship } from '../../describeNode';
import { findAnchoredLinks } from '../../read/findAnchoredLinks';
import { quoteFileText } from '../../report';
import { findElementType, findRelationshipType } from '../../schema/typeNames';
import { convertToOpaqueNode, type XmlNode } from '../../xml/xmlNode';
import { omitUndefined } from '../codecs/codec';
import {
  createElementCodec,
  createRelationshipCodec,
  SPECIALIZATION_CODEC,
} from '../codecs/recordCodecs';
import { getTypeName } from '../vocabulary';
import type { MemberTag } from './readFolders';
import { decodeContent, readArchiId, splitTag } from './readTag';
import type { ArchiReadContext, TagStructure } from './readTag';

const PROFILE_STRUCTURE: TagStructure = { references: ['conceptType'], childNames: [] };
const ELEMENT_STRUCTURE: TagStructure = { references: ['profiles'], childNames: [] };
const RELATIONSHIP_STRUCTURE: TagStructure = {
  references: ['profiles', 'source', 'target'],
  childNames: [],
};

export interface ArchiConcepts {
  elements: IdMap<Element>;
  relationships: IdMap<Relationship>;
  specializations: Map<string, Specialization>;
}

/** A profile that names no ArchiMate type is returned uninterpreted. */
export function readProfiles(tags: readonly XmlNode[], context: ArchiReadContext) {
  const specializations = new Map<string, Specialization>();
  const unknownProfiles = tags.flatMap((tag) => {
    const { conceptType: typeName, name } = tag.attributes;
    const describeProfile = () => describeNamed('specialization', name);
    const conceptType = findElementType(typeName) ?? findRelationshipType(typeName);
    if (!conceptType) {
      context.log.addNotice('keptContent', describeProfile());
      return convertToOpaqueNode(tag);
    }
    const id = readArchiId(tag, describeProfile, context);
    const content = splitTag(tag, PROFILE_STRUCTURE);
    const fields = decodeContent(content, SPECIALIZATION_CODEC, describeProfile, context.log);
    specializations.set(id, omitUndefined({ id, conceptType, ...fields }));
    return [];
  });
  return { specializations, unknownProfiles };
}

export function* readArchiConcepts(
  members: readonly MemberTag[],
  specializations: Map<string, Specialization>,
  context: ArchiReadContext,
): PausableTask<ArchiConcepts> {
  const { log } = context;

  /** Archi allows one specialization, of the concept's own type. */
  function readSpecializationId(tag: XmlNode, type: Specialization['conceptType']) {
    const { profiles, name } = tag.attributes;
    if (!profiles) return undefined;
    const ids = profiles.trim().split(/\s+/);
    const id = ids.find((candidate) => isSpecializationOf(specializations.get(candidate), type));
    if (!id || ids.length > 1)
      log.addNotice('danglingLink', `a specialization of ${describeNamed('concept', name)}`);
    return id;
  }

  function readElement({ tag, folderId }: MemberTag, type: ElementType): Element {
    const content = splitTag(tag, ELEMENT_STRUCTURE);
    // Old files have a class for each kind of junction.
    if (type === 'OrJunction') content.settings.type = 'or';
    const describeElement = () => describeNamed('element', content.settings.name);
    return omitUndefined({
      id: readArchiId(tag, describeElement, context),
      ...decodeContent(content, createElementCodec(type), describeElement, log),
      properties: content.properties,
      folderId,
      specializationId: readSpecializationId(tag, type),
    });
  }

  function readRelationship({ tag, folderId }: MemberTag, type: RelationshipType): Relationship[] {
    const { source: sourceId, target: targetId } = tag.attributes;
    const content = splitTag(tag, RELATIONSHIP_STRUCTURE);
    const describeOwner = () => describeRelationship({ type, sourceId, targetId }, elements);
    if (!sourceId || !targetId) {
      log.addNotice('danglingRelationship', describeOwner());
      return [];
    }
    const relationship = omitUndefined({
      id: readArchiId(tag, describeOwner, context),
      ...decodeContent(content, createRelationshipCodec(type), describeOwner, log),
      sourceId,
      targetId,
      properties: content.properties,
      folderId,
      specializationId: readSpecializationId(tag, type),
    });
    return [relationship];
  }

  const elements = new Map<string, Element>();
  const otherMembers: MemberTag[] = [];
  const readElements = visitInTask(members, (member) => {
    const type = findElementType(getTypeName(member.tag));
    const element = type && readElement(member, type);
    if (element) elements.set(element.id, element);
    else otherMembers.push(member);
  });
  yield* runSubtask(readElements, 0, 0.5);

  const readCandidates = mapInTask(otherMembers, (member) => {
    const typeName = getTypeName(member.tag);
    const type = findRelationshipType(typeName);
    if (type) return readRelationship(member, type);
    const { name, source } = member.tag.attributes;
    const isRelationship = typeName.endsWith('Relationship') || source !== undefined;
    const subject = describeNamed(isRelationship ? 'relationship' : 'element', name);
    log.addNotice(
      isRelationship ? 'unknownRelationshipType' : 'unknownElementType',
      `${subject} ${typeName ? `of type ${quoteFileText(typeName)}` : 'without a type'}`,
    );
    return [];
  });
  const candidates = (yield* runSubtask(readCandidates, 0.5, 1)).flat();

  const relationships = new Map<string, Relationship>();
  const anchored = findAnchoredLinks(candidates, elements);
  for (const relationship of candidates) {
    if (anchored.has(relationship)) relationships.set(relationship.id, relationship);
    else log.addNotice('danglingRelationship', describeRelationship(relationship, elements));
  }
  return { elements, relationships, specializations };
}
