import { useState } from 'react';

import { useEditorState } from '../../../context/editorContext';
import { hasOwnElementLabel } from '../../../model/appearance/labels/itemLabels';
import { getLabelPresets } from '../../../model/appearance/labels/labelPresets';
import type { MenuItem } from '../../../stores/app/feedbackStore';
import { LabelDialog } from './LabelDialog';
import { MIXED_LABEL, SelectRow } from './SettingRows';
import type { AppearanceControls } from './useAppearance';

/** What the selection's labels say. Nothing when no selected item has a label. */
export function LabelRow({ appearance }: { appearance: AppearanceControls }) {
  const { itemIds, settingNames, mixedNames, values, changeSettings } = appearance;
  const model = useEditorState((state) => state.model);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  if (!settingNames.has('labelExpression')) return null;

  const isMixed = mixedNames.has('labelExpression') || mixedNames.has('isLabelHidden');
  const isShown = !isMixed && !values.isLabelHidden;
  const hasOwnLabel = itemIds.some((id) => hasOwnElementLabel(model, id));
  const showLabel = (labelExpression: string | undefined) =>
    changeSettings({ labelExpression, isLabelHidden: undefined });
  const presetItems = getLabelPresets(model, itemIds).map(({ title, expression }) => ({
    label: title,
    isChecked: isShown && !hasOwnLabel && expression === values.labelExpression,
    onPress: () => showLabel(expression),
  }));
  const customItem = {
    label: 'Custom',
    hasDividerAbove: true,
    isChecked: isShown && !presetItems.some(({ isChecked }) => isChecked),
    onPress: () => setIsDialogOpen(true),
  };
  const hiddenItem = {
    label: 'Hidden',
    isChecked: !isMixed && !isShown,
    onPress: () => changeSettings({ isLabelHidden: true }),
  };
  const items: MenuItem[] = [
    ...presetItems,
    customItem,
    ...(settingNames.has('isLabelHidden') ? [hiddenItem] : []),
  ];

  return (
    <>
      <SelectRow
        label="Label"
        valueLabel={items.find(({ isChecked }) => isChecked)?.label ?? MIXED_LABEL}
        getItems={() => items}
      />
      {isDialogOpen && (
        <LabelDialog
          initialExpression={values.labelExpression}
          model={model}
          itemIds={itemIds}
          onCancel={() => setIsDialogOpen(false)}
          onApply={(expression) => {
            setIsDialogOpen(false);
            showLabel(expression.trim() === '' ? undefined : expression);
          }}
        />
      )}
    </>
  );
}
