import { isJunctionType, type ElementType } from '../../../notation/elementTypes';
import { findEquivalentRelationship, getNameKey, isSameName } from '../../identity';
import { createId } from '../../ids';
import { MAX_NAME_LENGTH } from '../../limits';
import { getElementNodes } from '../../queries/queries';
import type { Element, Model, Property, Relationship, Specialization } from '../../records';
import { collectNameKeys, getCopyName } from '../../wording/copyName';
import type { ClipboardContent } from './clipboard';

/** Decides which record of the target model stands for each copied element and relationship. */
export class PastedConcepts {
  readonly newSpecializations: Specialization[] = [];
  readonly newElements: Element[] = [];
  readonly newRelationships: Relationship[] = [];
  /** By the id of the copied record. A relationship that is left out has no entry. */
  readonly ids = new Map<string | undefined, string>();
  /** The copied relationships that the model has reversed since. */
  readonly reversedIds = new Set<string | undefined>();
  readonly isSameCanvas: boolean;

  private readonly nameKeysByType = new Map<ElementType, Set<string>>();

  constructor(
    private readonly model: Model,
    private readonly content: ClipboardContent,
    viewId: string,
  ) {
    this.isSameCanvas = model.canvas.id === content.model.canvas.id;
    for (const id of new Set(content.nodes.flatMap(({ elementId }) => elementId ?? []))) {
      const element = content.model.elements.get(id);
      if (element) this.addElement(element, viewId);
    }
    for (const relationship of content.relationships) this.addRelationship(relationship);
  }

  private addElement(element: Element, viewId: string): void {
    const { id } = element;
    const isOnView = getElementNodes(this.model, id).some((node) => node.viewId === viewId);
    if (this.isSameCanvas && this.model.elements.has(id) && !isOnView) {
      this.ids.set(id, id);
      return;
    }
    const copy = this.copyConcept(element);
    const name = this.chooseName(element);
    this.newElements.push(
      name === element.name ? copy : { ...copy, name, nameTranslations: undefined },
    );
  }

  /** In its own canvas a copy needs a name of its own, unless the original is gone or shows none. */
  private chooseName({ id, type, name }: Element): string {
    if (!this.isSameCanvas || isJunctionType(type) || name.trim() === '') return name;
    const takenKeys =
      this.nameKeysByType.get(type) ??
      collectNameKeys([...this.model.elements.values()].filter((other) => other.type === type));
    this.nameKeysByType.set(type, takenKeys);
    const isTaken = this.model.elements.has(id) || takenKeys.has(getNameKey(name));
    const chosenName = isTaken ? getCopyName(name, takenKeys, MAX_NAME_LENGTH) : name;
    takenKeys.add(getNameKey(chosenName));
    return chosenName;
  }

  private addRelationship(relationship: Relationship): void {
    const sourceId = this.ids.get(relationship.sourceId);
    const targetId = this.ids.get(relationship.targetId);
    if (sourceId === undefined || targetId === undefined) return;
    if (sourceId === relationship.sourceId && targetId === relationship.targetId)
      return this.reuseRelationship(relationship);
    // The relationship may not be valid for the type that a reused end has now.
    if (this.hasChangedType(sourceId) || this.hasChangedType(targetId)) return;
    this.newRelationships.push({ ...this.copyConcept(relationship), sourceId, targetId });
  }

  private hasChangedType(elementId: string): boolean {
    const current = this.model.elements.get(elementId);
    return !!current && current.type !== this.content.model.elements.get(elementId)?.type;
  }

  /** Showing existing elements again adds nothing to the model, whatever changed since the copy. */
  private reuseRelationship(copied: Relationship): void {
    const { id, sourceId, targetId } = copied;
    const current = this.model.relationships.get(id);
    const isUnchanged = current?.sourceId === sourceId && current.targetId === targetId;
    const isReversed = current?.sourceId === targetId && current.targetId === sourceId;
    const reused =
      isUnchanged || isReversed ? current : findEquivalentRelationship(this.model, copied);
    if (reused) this.ids.set(id, reused.id);
    if (isReversed && !isUnchanged) this.reversedIds.add(id);
  }

  private copyConcept<Concept extends Element | Relationship>(concept: Concept): Concept {
    const id = createId();
    this.ids.set(concept.id, id);
    if (this.isSameCanvas) return { ...concept, id };
    return {
      ...concept,
      id,
      folderId: undefined,
      specializationId: this.adoptSpecialization(concept.specializationId),
      properties: detachProperties(concept.properties),
    };
  }

  /** The id of the target canvas's specialization of the same name and type, which is added if missing. */
  private adoptSpecialization(id: string | undefined): string | undefined {
    const copied = id === undefined ? undefined : this.content.model.specializations.get(id);
    if (!copied) return undefined;
    const existing = [...this.model.specializations.values(), ...this.newSpecializations].find(
      ({ name, conceptType }) =>
        conceptType === copied.conceptType && isSameName(name, copied.name),
    );
    if (existing) return existing.id;
    const specialization = { ...copied, id: createId() };
    this.newSpecializations.push(specialization);
    return specialization.id;
  }
}

/** Property definitions belong to one canvas, so in another the properties are identified by name. */
export function detachProperties(properties: readonly Property[]): Property[] {
  return properties.map((property) => ({ ...property, definitionId: undefined }));
}
