import { useEditorState } from '../../context/editorContext';
import { useExecute } from '../../hooks/useExecute';
import type { Canvas, Model } from '../../model/records';
import { formatCount } from '../../model/wording/wording';
import { canEdit } from '../../stores/editor/editorStore';
import { RecordTexts } from '../details/RecordTexts';
import { IconTile } from '../records/RecordTile';
import { AppText } from '../ui/AppText';
import { GridSizeControl } from '../ui/GridSizeControl';
import { Section } from '../ui/Section';
import { InspectorLayout } from './InspectorLayout';
import { PropertySection } from './properties/PropertySection';
import { RecordTextField } from './text/RecordTextField';

function formatModelSize({ elements, relationships, views }: Model): string {
  return [
    formatCount(elements.size, 'element'),
    formatCount(relationships.size, 'relationship'),
    formatCount(views.size, 'view'),
  ].join(', ');
}

function CanvasFields({ canvas }: { canvas: Canvas }) {
  const execute = useExecute();
  return (
    <>
      <RecordTextField
        recordId={canvas.id}
        field="description"
        label="Canvas description"
        placeholder="The purpose and scope of the model"
      />
      <Section title="Grid size">
        <GridSizeControl
          value={canvas.gridSize}
          onChange={(gridSize) => execute([{ type: 'updateCanvas', fields: { gridSize } }])}
        />
      </Section>
    </>
  );
}

/** The description, grid and properties of the whole canvas. */
export function CanvasPanel({ onClose }: { onClose(): void }) {
  const canvas = useEditorState((state) => state.model.canvas);
  const sizeText = useEditorState((state) => formatModelSize(state.model));
  const isEditable = useEditorState(canEdit);
  return (
    <InspectorLayout
      title={canvas.name}
      detail="Canvas"
      tile={<IconTile icon="albums-outline" />}
      onClose={onClose}
    >
      {isEditable ? <CanvasFields canvas={canvas} /> : <RecordTexts recordId={canvas.id} />}
      <PropertySection record={canvas} />
      <Section title="Holds">
        <AppText>{sizeText}</AppText>
      </Section>
    </InspectorLayout>
  );
}
