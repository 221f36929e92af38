import { StyleSheet, View } from 'react-native';

import type { PropertyLegend } from '../model/appearance/propertyColoring';
import { SPACING } from '../theme/tokens';
import { createLegendDrawing, getLegendRows } from './drawing/legendDrawing';
import { DrawnImage } from './DrawnImage';

/** The key to a view's property colours, drawn as it is in print. */
export function LegendCard({ legend }: { legend: PropertyLegend }) {
  const values = getLegendRows(legend).map(({ value }) => value);
  return (
    <View
      accessible
      role="img"
      aria-label={`Coloured by ${legend.propertyName}: ${values.join(', ')}`}
      style={styles.card}
    >
      <DrawnImage
        cacheKey={JSON.stringify(legend)}
        drawing={createLegendDrawing(legend, { x: 0, y: 0 })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { position: 'absolute', top: SPACING.md, right: SPACING.md },
});
