import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AboutSection, PrivacySection } from '../components/settings/InformationSections';
import { LICENCES } from '../components/settings/licences';
import { PageLinks, PreferenceSections } from '../components/settings/PreferenceSections';
import { ProblemLog } from '../components/settings/ProblemLog';
import { Page } from '../components/shell/Page';
import { RowGroup } from '../components/ui/Card';
import { ListRow } from '../components/ui/ListRow';
import { useHasSidebar } from '../hooks/useSizeClass';
import { SPACING } from '../theme/tokens';

export function SettingsScreen() {
  const hasSidebar = useHasSidebar();
  const [detail, setDetail] = useState<'log' | 'licences'>();

  if (detail === 'log') {
    return (
      <Page key="log" name="Settings" title="Problem log" onBack={() => setDetail(undefined)}>
        <View style={styles.column}>
          <ProblemLog />
        </View>
      </Page>
    );
  }
  if (detail === 'licences') {
    return (
      <Page key="licences" name="Settings" title="Licences" onBack={() => setDetail(undefined)}>
        <View style={styles.column}>
          <RowGroup>
            {LICENCES.map(({ name, terms }) => (
              <ListRow key={name} title={name} detail={terms} lineCount={0} />
            ))}
          </RowGroup>
        </View>
      </Page>
    );
  }
  return (
    <Page name="Settings" title="Settings">
      <View style={styles.column}>
        {!hasSidebar && <PageLinks />}
        <PreferenceSections />
        <PrivacySection />
        <AboutSection
          onShowLog={() => setDetail('log')}
          onShowLicences={() => setDetail('licences')}
        />
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({ column: { maxWidth: 640, gap: SPACING.xl } });
