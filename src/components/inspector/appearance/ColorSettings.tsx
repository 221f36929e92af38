import { useState } from 'react';

import { FILL_COLORS, INK_COLORS } from '../../../model/appearance/fillColors';
import { ColorDialog } from './ColorDialog';
import { MIXED_LABEL, SelectRow } from './SettingRows';
import { ColorDot, Swatch, SwatchGrid } from './Swatches';
import type { AppearanceControls } from './useAppearance';

/** With the default and the custom colour, these make two full rows. */
const NAMED_COLOR_COUNT = 10;

const COLOR_SETTINGS = {
  fillHex: {
    title: 'Fill colour',
    noun: 'fill',
    namedColors: FILL_COLORS.slice(0, NAMED_COLOR_COUNT),
  },
  lineHex: { title: 'Line colour', noun: 'line', namedColors: INK_COLORS },
  textHex: { title: 'Text colour', noun: 'text', namedColors: INK_COLORS },
};

interface ColorSettingProps {
  appearance: AppearanceControls;
  name: keyof typeof COLOR_SETTINGS;
}

interface ColorChoice {
  title: string;
  noun: string;
  namedColors: readonly { label: string; hex: string }[];
  /** Undefined for the default colour. */
  currentHex: string | undefined;
  isMixed: boolean;
  onChange(hex: string | undefined): void;
}

function getColorChoice({ appearance, name }: ColorSettingProps): ColorChoice {
  return {
    ...COLOR_SETTINGS[name],
    currentHex: appearance.values[name],
    isMixed: appearance.mixedNames.has(name),
    onChange: (hex) => appearance.changeSettings({ [name]: hex }),
  };
}

function useColorChoice({ title, noun, namedColors, currentHex, isMixed, onChange }: ColorChoice) {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const options = [{ label: 'Default', hex: undefined }, ...namedColors].map(({ label, hex }) => ({
    label,
    hex,
    isChecked: !isMixed && hex === currentHex,
    onPress: () => onChange(hex),
  }));
  const isCustom = !isMixed && !options.some(({ isChecked }) => isChecked);
  const customOption = {
    label: 'Custom',
    hex: isCustom ? currentHex : undefined,
    isChecked: isCustom,
    onPress: () => setIsDialogOpen(true),
  };
  const dialog = isDialogOpen && (
    <ColorDialog
      title={title}
      initialHex={currentHex ?? namedColors[0]?.hex ?? FILL_COLORS[0].hex}
      onClose={(hex) => {
        setIsDialogOpen(false);
        if (hex) onChange(hex);
      }}
    />
  );
  return { title, noun, currentHex, options, customOption, dialog };
}

function ChoiceGrid(choice: ColorChoice) {
  const { title, noun, options, customOption, dialog } = useColorChoice(choice);
  return (
    <>
      <SwatchGrid label={title}>
        {options.map((option) => (
          <Swatch key={option.label} {...option} label={`${option.label} ${noun}`} icon="close" />
        ))}
        <Swatch {...customOption} label={`Custom ${noun}`} icon="color-palette-outline" />
      </SwatchGrid>
      {dialog}
    </>
  );
}

/** The selection's main colour, with every named colour one tap away. */
export function ColorGrid(props: ColorSettingProps) {
  return <ChoiceGrid {...getColorChoice(props)} />;
}

/** The same grid for a fill that is no setting of the selection. */
export function FillGrid(props: Pick<ColorChoice, 'title' | 'currentHex' | 'onChange'>) {
  return <ChoiceGrid {...COLOR_SETTINGS.fillHex} {...props} isMixed={false} />;
}

/** Nothing when no selected item has the setting. */
export function ColorRow(props: ColorSettingProps) {
  const { title, currentHex, options, customOption, dialog } = useColorChoice(
    getColorChoice(props),
  );
  if (!props.appearance.settingNames.has(props.name)) return null;
  const items = [...options, { ...customOption, hasDividerAbove: true }];
  const valueLabel = items.find(({ isChecked }) => isChecked)?.label ?? MIXED_LABEL;
  return (
    <>
      <SelectRow
        label={title}
        valueLabel={valueLabel}
        leading={currentHex && <ColorDot hex={currentHex} />}
        getItems={() => items}
      />
      {dialog}
    </>
  );
}
