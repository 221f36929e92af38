import { useMemo } from 'react';

import { useEditorState } from '../../../context/editorContext';
import { useExecute } from '../../../hooks/useExecute';
import type { View } from '../../../model/records';
import { VIEWPOINT_NAMES } from '../../../notation/viewpoints';
import { Section } from '../../ui/Section';
import { SelectField } from '../../ui/SelectField';
import { RowSection } from '../InspectorRows';
import { PropertyColorSection } from '../appearance/PropertyColorSection';
import { RoutingSection } from '../appearance/RoutingSection';
import { PropertySection } from '../properties/PropertySection';
import { getNodesInReadingOrder } from '../readingOrder';
import { RecordRow } from '../RecordRow';
import { TableActionRow } from '../TableActionRow';
import { RecordTextField } from '../text/RecordTextField';

const NO_VIEWPOINT_LABEL = 'None';

function ViewpointSection({ view }: { view: View }) {
  const execute = useExecute();
  return (
    <Section title="Viewpoint">
      <SelectField
        label="Viewpoint"
        valueLabel={view.viewpoint ?? NO_VIEWPOINT_LABEL}
        getItems={() =>
          [undefined, ...VIEWPOINT_NAMES].map((viewpoint) => ({
            label: viewpoint ?? NO_VIEWPOINT_LABEL,
            isChecked: viewpoint === view.viewpoint,
            onPress: () => execute([{ type: 'updateView', id: view.id, fields: { viewpoint } }]),
          }))
        }
      />
    </Section>
  );
}

function ContentSection({ viewId }: { viewId: string }) {
  const model = useEditorState((state) => state.model);
  const nodes = useMemo(() => getNodesInReadingOrder(model, viewId), [model, viewId]);
  return (
    <RowSection
      title="On this view"
      items={nodes}
      renderItem={({ id }) => <RecordRow key={id} recordId={id} />}
    >
      <TableActionRow id="addTitle" />
      <TableActionRow id="addLegend" />
      <TableActionRow id="addViewLink" />
    </RowSection>
  );
}

export function ViewInspector({ view }: { view: View }) {
  return (
    <>
      <RecordTextField recordId={view.id} field="name" label="Name" />
      <RecordTextField
        recordId={view.id}
        field="description"
        label="Description"
        placeholder="What this view shows, and for whom"
      />
      <ViewpointSection view={view} />
      <PropertyColorSection viewId={view.id} />
      <RoutingSection view={view} />
      <PropertySection record={view} />
      <ContentSection viewId={view.id} />
    </>
  );
}
