import { useState } from 'react';
import { View } from 'react-native';

import { useEditorState } from '../../../context/editorContext';
import { AppText } from '../../ui/AppText';
import { Section } from '../../ui/Section';
import { ActionRow } from '../InspectorRows';
import { TableActionRow } from '../TableActionRow';
import { CHOICES, getFigureChoice } from './appearanceChoices';
import { ColorGrid, ColorRow } from './ColorSettings';
import { LabelRow } from './LabelRow';
import { LegendRow } from './LegendRow';
import { ChoiceRow, FontStyleRow } from './SettingRows';
import { useAppearance, type AppearanceControls } from './useAppearance';

interface SettingsProps {
  appearance: AppearanceControls;
}

function isConnectorSelection({ kinds }: AppearanceControls): boolean {
  return [...kinds].every((kind) => kind === 'relationship' || kind === 'line');
}

function PropertyColorHint({ appearance }: SettingsProps) {
  const propertyName = useEditorState(
    ({ model, activeViewId }) => model.views.get(activeViewId)?.colorPropertyName,
  );
  if (propertyName === undefined || !appearance.kinds.has('element')) return null;
  return (
    <AppText variant="caption" color="mutedText">
      Elements show no fill colour while this view is coloured by {propertyName}.
    </AppText>
  );
}

function CommonShapeSettings({ appearance }: SettingsProps) {
  return (
    <>
      {appearance.settingNames.has('fillHex') && (
        <ColorGrid appearance={appearance} name="fillHex" />
      )}
      <PropertyColorHint appearance={appearance} />
      <LegendRow itemIds={appearance.itemIds} />
      <ChoiceRow appearance={appearance} choice={CHOICES.fontSize} />
      <FontStyleRow appearance={appearance} />
      <ChoiceRow appearance={appearance} choice={getFigureChoice(appearance.kinds)} />
      <LabelRow appearance={appearance} />
    </>
  );
}

function FurtherShapeSettings({ appearance }: SettingsProps) {
  return (
    <>
      <ColorRow appearance={appearance} name="textHex" />
      <ChoiceRow appearance={appearance} choice={CHOICES.textAlignment} />
      <ChoiceRow appearance={appearance} choice={CHOICES.textPosition} />
      <ChoiceRow appearance={appearance} choice={CHOICES.fillOpacity} />
      <ChoiceRow appearance={appearance} choice={CHOICES.gradientSide} />
      <ChoiceRow appearance={appearance} choice={CHOICES.outlineStyle} />
      <ColorRow appearance={appearance} name="lineHex" />
      <ChoiceRow appearance={appearance} choice={CHOICES.lineWidth} />
      <ChoiceRow appearance={appearance} choice={CHOICES.lineOpacity} />
      <ChoiceRow appearance={appearance} choice={CHOICES.isIconVisible} />
      <ChoiceRow appearance={appearance} choice={CHOICES.areMarkersHidden} />
    </>
  );
}

function CommonConnectorSettings({ appearance }: SettingsProps) {
  return (
    <>
      <ColorGrid appearance={appearance} name="lineHex" />
      <ChoiceRow appearance={appearance} choice={CHOICES.lineWidth} />
      <ChoiceRow appearance={appearance} choice={CHOICES.lineStyle} />
      <ChoiceRow appearance={appearance} choice={CHOICES.sourceArrowhead} />
      <ChoiceRow appearance={appearance} choice={CHOICES.targetArrowhead} />
      <LabelRow appearance={appearance} />
    </>
  );
}

function FurtherConnectorSettings({ appearance }: SettingsProps) {
  return (
    <>
      <ChoiceRow appearance={appearance} choice={CHOICES.labelPosition} />
      <ChoiceRow appearance={appearance} choice={CHOICES.fontSize} />
      <FontStyleRow appearance={appearance} />
      <ColorRow appearance={appearance} name="textHex" />
    </>
  );
}

/** How the selected nodes and connections are drawn: the common choices, and the rest on request. */
export function ItemAppearanceSection({ itemIds }: { itemIds: readonly string[] }) {
  const appearance = useAppearance(itemIds);
  const [isExpanded, setIsExpanded] = useState(false);
  if (appearance.kinds.size === 0) return null;

  const [CommonSettings, FurtherSettings] = isConnectorSelection(appearance)
    ? [CommonConnectorSettings, FurtherConnectorSettings]
    : [CommonShapeSettings, FurtherShapeSettings];
  return (
    <Section title="Appearance">
      <CommonSettings appearance={appearance} />
      {isExpanded && <FurtherSettings appearance={appearance} />}
      <View>
        <ActionRow
          icon={isExpanded ? 'chevron-up' : 'chevron-down'}
          label={isExpanded ? 'Fewer options' : 'More options'}
          onPress={() => setIsExpanded(!isExpanded)}
        />
        <TableActionRow id="copyStyle" />
        <TableActionRow id="pasteStyle" />
        {isExpanded && <TableActionRow id="resetStyle" />}
      </View>
    </Section>
  );
}
