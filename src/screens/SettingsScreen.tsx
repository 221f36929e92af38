import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AboutSection, PrivacySection } from '../components/settings/InformationSections';
import { LicenseList } from '../components/settings/LicenseList';
import { PageLinks, PreferenceSections } from '../components/settings/PreferenceSections';
import { ProblemLog } from '../components/settings/ProblemLog';
import { Page } from '../components/shell/Page';
import { useHasSidebar } from '../hooks/useSizeClass';
import { SPACING } from '../theme/tokens';

export function SettingsScreen() {
  const hasSidebar = useHasSidebar();
  const [detail, setDetail] = useState<'log' | 'licenses'>();

  if (detail === 'log') {
    return (
      <Page key="log" name="Settings" title="Problem log" onBack={() => setDetail(undefined)}>
        <View style={styles.column}>
          <ProblemLog />
        </View>
      </Page>
    );
  }
  if (detail === 'licenses') {
    return (
      <Page
        key="licenses"
        name="Settings"
        title="Licences"
        isScrollable={false}
        onBack={() => setDetail(undefined)}
      >
        <LicenseList />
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
          onShowLicenses={() => setDetail('licenses')}
        />
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({ column: { maxWidth: 640, gap: SPACING.xl } });
