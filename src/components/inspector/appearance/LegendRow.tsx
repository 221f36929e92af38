import { useEditorState } from '../../../context/editorContext';
import { useExecute } from '../../../hooks/useExecute';
import { buildLegendCommands } from '../../../model/editing/appearanceEditing';
import { SelectRow } from './SettingRows';

const CONTENTS = [
  { label: 'All types', hasElements: true, hasRelationships: true },
  { label: 'Elements', hasElements: true, hasRelationships: false },
  { label: 'Relationships', hasElements: false, hasRelationships: true },
];

/** What the selected legends list. Nothing when none is selected. */
export function LegendRow({ itemIds }: { itemIds: readonly string[] }) {
  const model = useEditorState((state) => state.model);
  const execute = useExecute();
  const [legend] = itemIds.flatMap((id) => model.nodes.get(id)?.style?.legend ?? []);
  if (!legend) return null;

  const items = CONTENTS.map(({ label, hasElements, hasRelationships }) => ({
    label,
    isChecked: hasElements === legend.hasElements && hasRelationships === legend.hasRelationships,
    onPress: () =>
      execute(
        buildLegendCommands(model, itemIds, {
          hasElements,
          hasRelationships,
          hasElementSpecializations: hasElements,
          hasRelationshipSpecializations: hasRelationships,
        }),
      ),
  }));
  const valueLabel = items.find(({ isChecked }) => isChecked)?.label ?? 'Specializations';
  return <SelectRow label="Lists" valueLabel={valueLabel} getItems={() => items} />;
}
