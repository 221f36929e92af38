import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/tokens';
import { useActions } from '../editor/actions/useActions';
import { AppText } from '../ui/AppText';
import { RowGroup } from '../ui/Card';
import { Section } from '../ui/Section';
import { Sheet } from '../ui/Sheet';
import { KeyCaps } from './KeyCaps';
import { getKeyLabels } from './keyLabels';
import { SHORTCUT_SECTIONS, type ShortcutRow } from './shortcutSections';

export function ShortcutSheet({ onClose }: { onClose(): void }) {
  const { table, getStatus } = useActions();

  function describeRow(row: ShortcutRow): { title: string; labels: readonly string[] } {
    if ('labels' in row) return row;
    const { shortcut } = table[row.id];
    if (!shortcut) throw new Error(`the action ${row.id} has no shortcut`);
    return { title: row.title ?? getStatus(row.id).title, labels: getKeyLabels(shortcut) };
  }

  return (
    <Sheet title="Keyboard shortcuts" closeLabel="Done" onClose={onClose}>
      {SHORTCUT_SECTIONS.map((section) => (
        <Section key={section.title} title={section.title}>
          <RowGroup>
            {section.rows.map(describeRow).map(({ title, labels }) => (
              <View
                key={title}
                accessible
                aria-label={`${title}: ${labels.join(' ')}`}
                style={styles.row}
              >
                <AppText style={styles.title}>{title}</AppText>
                <KeyCaps labels={labels} />
              </View>
            ))}
          </RowGroup>
        </Section>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
  },
  title: { flex: 1 },
});
