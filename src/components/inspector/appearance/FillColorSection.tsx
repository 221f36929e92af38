import { View } from 'react-native';

import { useEditor, useEditorState } from '../../../context/editorContext';
import { useExecute } from '../../../hooks/useExecute';
import { FILL_COLORS } from '../../../model/appearance/fillColors';
import type { ViewNode } from '../../../model/records';
import { createStyleHook } from '../../../theme/theme';
import { MIN_TOUCH_SIZE, RADIUS } from '../../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { Section } from '../../ui/Section';
import { Touchable } from '../../ui/Touchable';
import { buildFillCommands } from '../../../model/editing/recordEditing';

const SWATCH_SIZE = 28;
const RING_SIZE = 38;

interface Swatch {
  label: string;
  /** Undefined for the notation's own fill. */
  hex?: string;
}

function getSwatches(currentHexes: ReadonlySet<string | undefined>): Swatch[] {
  const swatches: Swatch[] = [{ label: 'Default' }, ...FILL_COLORS];
  const [hex] = currentHexes;
  const isImported = currentHexes.size === 1 && !swatches.some((swatch) => swatch.hex === hex);
  return isImported ? [...swatches, { label: 'Imported', hex }] : swatches;
}

export function FillColorSection({ nodes }: { nodes: readonly ViewNode[] }) {
  const styles = useStyles();
  const editor = useEditor();
  const execute = useExecute();
  const isReadOnly = useEditorState((state) => state.isReadOnly);
  const colorPropertyName = useEditorState(
    ({ model, activeViewId }) => model.views.get(activeViewId)?.colorPropertyName,
  );
  if (isReadOnly || nodes.length === 0) return null;

  const currentHexes = new Set(nodes.map((node) => node.style?.fillColor?.hex));

  function setFill(hex: string | undefined): void {
    const ids = nodes.map((node) => node.id);
    execute(buildFillCommands(editor.getState().model, ids, hex ? { hex } : undefined));
  }

  return (
    <Section title="Fill colour">
      <View role="radiogroup" aria-label="Fill colour" style={styles.grid}>
        {getSwatches(currentHexes).map(({ label, hex }) => {
          const isChecked = currentHexes.size === 1 && currentHexes.has(hex);
          return (
            <Touchable
              key={label}
              role="radio"
              aria-label={`${label} fill`}
              aria-checked={isChecked}
              style={styles.target}
              onPress={() => setFill(hex)}
            >
              <View style={[styles.ring, isChecked && styles.checked]}>
                <View style={[styles.swatch, { backgroundColor: hex }]}>
                  {!hex && <Icon name="close" size={16} color="mutedText" />}
                </View>
              </View>
            </Touchable>
          );
        })}
      </View>
      {colorPropertyName !== undefined && nodes.some((node) => node.kind === 'element') && (
        <AppText variant="caption" color="mutedText">
          Elements show no fill colour while this view is coloured by {colorPropertyName}.
        </AppText>
      )}
    </Section>
  );
}

const useStyles = createStyleHook((colors) => ({
  // The negative margin aligns the swatches, not their larger targets, with the panel's text.
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    margin: (SWATCH_SIZE - MIN_TOUCH_SIZE) / 2,
    marginTop: (RING_SIZE - MIN_TOUCH_SIZE) / 2,
  },
  target: {
    width: '16.66%',
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: {
    width: RING_SIZE,
    height: RING_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  checked: { borderColor: colors.accent },
  swatch: {
    width: SWATCH_SIZE,
    height: SWATCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.border,
  },
}));
