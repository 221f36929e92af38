import { useEditorState } from '../../context/editorContext';
import type { FolderMember } from '../../model/folders/folderSections';
import { formatFolderPath } from '../../model/folders/folderTree';
import { getSpecialization } from '../../model/folders/specializations';
import { getChildNodes } from '../../model/queries/queries';
import type { Element, Relationship, View, ViewConnection, ViewNode } from '../../model/records';
import { ELEMENT_GUIDE, RELATIONSHIP_GUIDE } from '../../notation/definitions';
import { ImpactButton } from '../impact/ImpactButton';
import { Definition } from '../inspector/InspectorLayout';
import { RowSection } from '../inspector/InspectorRows';
import type { InspectorSubject } from '../inspector/inspectorSubject';
import { PropertySection } from '../inspector/properties/PropertySection';
import { getNodesInReadingOrder } from '../inspector/readingOrder';
import { RecordRow } from '../inspector/RecordRow';
import { EndSection } from '../inspector/relationships/EndSection';
import { ACCESS_LABELS } from '../inspector/relationships/RelationshipAttributes';
import { RelationshipSection } from '../inspector/relationships/RelationshipSection';
import { OccurrenceSection } from '../inspector/views/OccurrenceSection';
import { AppText } from '../ui/AppText';
import { Section } from '../ui/Section';
import { RecordTexts } from './RecordTexts';

function ValueSection({ title, value }: { title: string; value: string | undefined }) {
  if (!value) return null;
  return (
    <Section title={title}>
      <AppText selectable>{value}</AppText>
    </Section>
  );
}

function SpecializationValue({ concept }: { concept: Element | Relationship }) {
  const name = useEditorState(({ model }) => getSpecialization(model, concept)?.name);
  return <ValueSection title="Specialization" value={name} />;
}

function FolderValue({ member }: { member: FolderMember }) {
  const path = useEditorState(({ model }) => formatFolderPath(model.folders, member.folderId));
  return <ValueSection title="Folder" value={path} />;
}

function RecordSection({ title, records }: { title: string; records: readonly { id: string }[] }) {
  return (
    <RowSection
      title={title}
      items={records}
      renderItem={({ id }) => <RecordRow key={id} recordId={id} />}
    />
  );
}

function ElementDetails({ element }: { element: Element }) {
  return (
    <>
      <ImpactButton />
      <RecordTexts recordId={element.id} />
      <SpecializationValue concept={element} />
      <FolderValue member={element} />
      <PropertySection record={element} />
      <RelationshipSection conceptId={element.id} />
      <OccurrenceSection conceptId={element.id} />
      <Definition text={ELEMENT_GUIDE[element.type].definition} />
    </>
  );
}

function RelationshipDetails(props: { relationship: Relationship; connection?: ViewConnection }) {
  const { id, type, accessType, influenceModifier } = props.relationship;
  const { sourceId, targetId } = props.connection ?? props.relationship;
  return (
    <>
      <RecordTexts recordId={id} isNameInHeader={false} />
      <ValueSection title="Access type" value={accessType && ACCESS_LABELS[accessType]} />
      <ValueSection title="Strength" value={influenceModifier} />
      <SpecializationValue concept={props.relationship} />
      <FolderValue member={props.relationship} />
      <PropertySection record={props.relationship} />
      <EndSection sourceId={sourceId} targetId={targetId} />
      <RelationshipSection conceptId={id} />
      <OccurrenceSection conceptId={id} />
      <Definition text={RELATIONSHIP_GUIDE[type].definition} />
    </>
  );
}

function ViewDetails({ view }: { view: View }) {
  const model = useEditorState((state) => state.model);
  return (
    <>
      <RecordTexts recordId={view.id} />
      <ValueSection title="Viewpoint" value={view.viewpoint} />
      <FolderValue member={view} />
      <PropertySection record={view} />
      <RecordSection title="On this view" records={getNodesInReadingOrder(model, view.id)} />
    </>
  );
}

function ViewItemDetails({ item }: { item: ViewNode | ViewConnection }) {
  const model = useEditorState((state) => state.model);
  const { id, referencedViewId, properties = [] } = item;
  return (
    <>
      <RecordTexts recordId={id} />
      <RecordSection
        title="Leads to"
        records={referencedViewId ? [{ id: referencedViewId }] : []}
      />
      <PropertySection record={{ id, properties }} />
      {'kind' in item ? (
        <RecordSection title="Contains" records={getChildNodes(model, id)} />
      ) : (
        <EndSection sourceId={item.sourceId} targetId={item.targetId} />
      )}
    </>
  );
}

/** What the inspector shows while the canvas is not being edited: text instead of fields. */
export function SubjectDetails({ subject }: { subject: InspectorSubject }) {
  switch (subject.kind) {
    case 'view':
      return <ViewDetails {...subject} />;
    case 'element':
      return <ElementDetails {...subject} />;
    case 'relationship':
      return <RelationshipDetails {...subject} />;
    case 'viewItem':
      return <ViewItemDetails {...subject} />;
    case 'several':
      return <RecordSection title="Selected" records={subject.ids.map((id) => ({ id }))} />;
  }
}
