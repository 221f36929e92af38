import { useState } from 'react';

import { FILL_COLORS, INK_COLORS } from '../../../model/appearance/fillColors';
import { ColorDialog } from './ColorDialog';
import { MIXED_LABEL, SelectRow } from './SettingRows';
import { ColorDot, Swatch, SwatchGrid } from './Swatches';
import type { Appearance } from './useAppearance';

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
  appearance: Appearance;
  name: keyof typeof COLOR_SETTINGS;
}

function useColorSetting({ appearance, name }: ColorSettingProps) {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const { title, noun, namedColors } = COLOR_SETTINGS[name];
  const currentHex = appearance.values[name];
  const isMixed = appearance.mixedNames.has(name);
  const options = [{ label: 'Default', hex: undefined }, ...namedColors].map(({ label, hex }) => ({
    label,
    hex,
    isChecked: !isMixed && hex === currentHex,
    onPress: () => appearance.changeSettings({ [name]: hex }),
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
        if (hex) appearance.changeSettings({ [name]: hex });
      }}
    />
  );
  return { title, noun, currentHex, options, customOption, dialog };
}

/** The selection's main colour, with every named colour one tap away. */
export function ColorGrid(props: ColorSettingProps) {
  const { title, noun, options, customOption, dialog } = useColorSetting(props);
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

/** Nothing when no selected item has the setting. */
export function ColorRow(props: ColorSettingProps) {
  const { title, currentHex, options, customOption, dialog } = useColorSetting(props);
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
