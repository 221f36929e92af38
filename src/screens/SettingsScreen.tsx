import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AboutSection, PrivacySection } from '../components/settings/InformationSections';
import { LICENCES } from '../components/settings/licences';
import { PageLinks, PreferenceSections } from '../components/settings/PreferenceSections';
import { Page } from '../components/shell/Page';
import { RowGroup } from '../components/ui/Card';
import { ListRow } from '../components/ui/ListRow';
import { useHasSidebar } from '../hooks/useSizeClass';
import { SPACING } from '../theme/tokens';

export function SettingsScreen() {
  const hasSidebar = useHasSidebar();
  const [isShowingLicences, setIsShowingLicences] = useState(false);

  if (isShowingLicences) {
    return (
      <Page
        key="licences"
        name="Settings"
        title="Licences"
        onBack={() => setIsShowingLicences(false)}
      >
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
        <AboutSection onShowLicences={() => setIsShowingLicences(true)} />
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({ column: { maxWidth: 640, gap: SPACING.xl } });
