import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { useStores } from '../../context/appContext';
import { PAGES } from '../../navigation/routes';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Card, RowGroup } from '../ui/Card';
import { GridSizeControl } from '../ui/GridSizeControl';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { SegmentedControl } from '../ui/SegmentedControl';

const APPEARANCE_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export function PreferenceSections() {
  const { settings } = useStores();
  const { appearance, gridSize } = useStore(settings);
  return (
    <>
      <Section title="Appearance">
        <Card style={styles.card}>
          <SegmentedControl
            label="Appearance"
            options={APPEARANCE_OPTIONS}
            value={appearance}
            onChange={(value) => settings.setState({ appearance: value })}
          />
        </Card>
      </Section>
      <Section title="Grid size">
        <Card style={styles.card}>
          <GridSizeControl
            value={gridSize}
            onChange={(value) => settings.setState({ gridSize: value })}
          />
          <AppText variant="caption" color="mutedText">
            For new canvases. An existing canvas has its own, in its canvas details.
          </AppText>
        </Card>
      </Section>
    </>
  );
}

/** Stands in for the sidebar on a phone. */
export function PageLinks() {
  const navigation = useNavigation();
  return (
    <RowGroup>
      {PAGES.filter(({ name }) => name !== 'CanvasList' && name !== 'Settings').map(
        ({ name, title, icon }) => (
          <ListRow
            key={name}
            title={title}
            leading={<Icon name={`${icon}-outline`} size={22} color="accent" />}
            trailing={<Icon name="chevron-forward" size={16} color="mutedText" />}
            onPress={() => navigation.navigate(name)}
          />
        ),
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.sm, padding: SPACING.md } });
