import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PropertyLegend, PropertyLegendEntry } from '../../../analysis/heatMaps/heatMap';
import { useExecute } from '../../../hooks/useExecute';
import { formatCount } from '../../../model/wording/wording';
import { MIN_TOUCH_SIZE, SPACING } from '../../../theme/tokens';
import { getThemedFill } from '../../../canvas/drawing/styles/fillPalette';
import { useColors } from '../../../theme/theme';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { Touchable } from '../../ui/Touchable';
import { FillGrid } from './ColorSettings';
import { ColorDot } from './Swatches';

const PAGE_SIZE = 12;

function EntryContent({ label, hex }: PropertyLegendEntry) {
  return (
    <>
      <ColorDot hex={getThemedFill(hex, useColors()).fill} />
      <AppText numberOfLines={2} style={styles.label}>
        {label}
      </AppText>
    </>
  );
}

/** Each category opens to the colours that it can be given. */
function CategoryRows({ propertyName, entries }: PropertyLegend) {
  const execute = useExecute();
  const [openLabel, setOpenLabel] = useState<string>();
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  return (
    <View>
      {entries.slice(0, shownCount).map((entry) => {
        const { label, hex, isChosen } = entry;
        const isOpen = label === openLabel;
        return (
          <View key={label}>
            <Touchable
              aria-label={`Colour of ${label}`}
              aria-expanded={isOpen}
              style={[styles.row, styles.category]}
              onPress={() => setOpenLabel(isOpen ? undefined : label)}
            >
              <EntryContent {...entry} />
              <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={16} color="mutedText" />
            </Touchable>
            {isOpen && (
              <FillGrid
                title={`Colours for ${label}`}
                currentHex={isChosen ? hex : undefined}
                onChange={(chosenHex) =>
                  execute([
                    { type: 'setCategoryColor', propertyName, value: label, hex: chosenHex },
                  ])
                }
              />
            )}
          </View>
        );
      })}
      {entries.length > shownCount && (
        <Button
          variant="link"
          label={formatCount(entries.length - shownCount, 'more value')}
          onPress={() => setShownCount(shownCount + PAGE_SIZE)}
        />
      )}
    </View>
  );
}

export function PropertyLegendRows({ legend }: { legend: PropertyLegend }) {
  if (legend.entries.length === 0) {
    return (
      <AppText variant="caption" color="mutedText">
        No element on this view has a value for {legend.propertyName}.
      </AppText>
    );
  }
  if (legend.scale === 'categories') return <CategoryRows key={legend.propertyName} {...legend} />;
  return (
    <View style={styles.grades}>
      {legend.entries.map((entry) => (
        <View key={entry.hex} style={styles.row}>
          <EntryContent {...entry} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grades: { gap: SPACING.xs, paddingVertical: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  category: { minHeight: MIN_TOUCH_SIZE, paddingRight: SPACING.md },
  label: { flex: 1 },
});
