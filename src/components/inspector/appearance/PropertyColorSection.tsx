import { useMemo } from 'react';

import { getHeatMap } from '../../../analysis/heatMaps/heatMap';
import {
  getColorablePropertyNames,
  getPropertyValues,
} from '../../../analysis/heatMaps/propertyValues';
import { useEditorState } from '../../../context/editorContext';
import { useExecute } from '../../../hooks/useExecute';
import { AGGREGATIONS, type Aggregation } from '../../../model/appearance/style';
import { getViewNodes } from '../../../model/queries/queries';
import type { MenuItem } from '../../../stores/app/feedbackStore';
import { Section } from '../../ui/Section';
import { SelectField } from '../../ui/SelectField';
import { PropertyLegendRows } from './PropertyLegendRows';
import { SelectRow } from './SettingRows';

const NO_PROPERTY_LABEL = 'Layer';
const OWN_VALUE_LABEL = 'Own value';
const AGGREGATION_LABELS: Record<Aggregation, string> = {
  sum: 'Sum of parts',
  average: 'Average of parts',
};

/** Nothing unless the view has a container and the property's values can be added up. */
function AggregationRow({ viewId, propertyName }: { viewId: string; propertyName: string }) {
  const model = useEditorState((state) => state.model);
  const execute = useExecute();
  const hasContainer = getViewNodes(model, viewId).some(({ parentId }) => parentId !== undefined);
  if (!hasContainer || !getPropertyValues(model, propertyName).parser.isSummable) return null;

  const current = model.views.get(viewId)?.colorAggregation;
  const getLabel = (aggregation?: Aggregation) =>
    aggregation ? AGGREGATION_LABELS[aggregation] : OWN_VALUE_LABEL;
  return (
    <SelectRow
      label="Containers"
      valueLabel={getLabel(current)}
      getItems={() =>
        [undefined, ...AGGREGATIONS].map((colorAggregation) => ({
          label: getLabel(colorAggregation),
          isChecked: colorAggregation === current,
          onPress: () =>
            execute([{ type: 'updateView', id: viewId, fields: { colorAggregation } }]),
        }))
      }
    />
  );
}

export function PropertyColorSection({ viewId }: { viewId: string }) {
  const model = useEditorState((state) => state.model);
  const execute = useExecute();
  const legend = useMemo(() => getHeatMap(model, viewId)?.legend, [model, viewId]);

  function getMenuItems(): MenuItem[] {
    const names = getColorablePropertyNames(model, viewId);
    const createItem = (colorPropertyName?: string): MenuItem => ({
      label: colorPropertyName ?? NO_PROPERTY_LABEL,
      isChecked: colorPropertyName === legend?.propertyName,
      onPress: () => execute([{ type: 'updateView', id: viewId, fields: { colorPropertyName } }]),
    });
    const detail =
      names.length === 0
        ? 'To colour by a property, first add one to an element of this view.'
        : "The notation's own colours";
    return [{ ...createItem(), detail }, ...names.map((name) => createItem(name))];
  }

  return (
    <Section title="Colour by">
      <SelectField
        label="Colour by"
        valueLabel={legend?.propertyName ?? NO_PROPERTY_LABEL}
        getItems={getMenuItems}
      />
      {legend && <AggregationRow viewId={viewId} propertyName={legend.propertyName} />}
      {legend && <PropertyLegendRows legend={legend} />}
    </Section>
  );
}
