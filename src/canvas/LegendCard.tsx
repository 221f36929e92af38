import { StyleSheet, View } from 'react-native';

import type { PropertyLegend } from '../analysis/heatMaps/heatMap';
import { SPACING } from '../theme/tokens';
import { createScreenLegendDrawing, getLegendRows } from './drawing/legendDrawing';
import { DrawnImage } from './DrawnImage';

/** The key to a view's property colours, in the top right corner of an area. */
export function LegendCard({ legend, areaWidth }: { legend: PropertyLegend; areaWidth: number }) {
  const drawing = createScreenLegendDrawing(legend, areaWidth);
  const values = getLegendRows(legend).map(({ label }) => label);
  return (
    <View
      accessible
      role="img"
      aria-label={`Coloured by ${legend.propertyName}: ${values.join(', ')}`}
      style={styles.card}
    >
      <DrawnImage cacheKey={JSON.stringify([legend, drawing.bounds])} drawing={drawing} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { position: 'absolute', top: SPACING.md, right: SPACING.md },
});
