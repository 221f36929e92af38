import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ProviderPrivacy } from '../../api/providerPrivacy';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';

interface ProviderCardProps {
  /** Undefined where the page's header already names the provider. */
  title: string | undefined;
  /** Undefined while it is not known where prompts would go. */
  privacy: ProviderPrivacy | undefined;
  children: ReactNode;
}

export function ProviderCard({ title, privacy, children }: ProviderCardProps) {
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        {!!title && (
          <AppText role="heading" variant="sectionTitle">
            {title}
          </AppText>
        )}
        <View style={styles.privacy}>
          <Icon
            name={privacy?.isPrivate ? 'shield-checkmark-outline' : 'globe-outline'}
            size={15}
            color={privacy?.isPrivate ? 'success' : 'mutedText'}
          />
          <AppText variant="caption" color="mutedText" style={styles.privacyText}>
            {privacy?.privacyNote.replace(/^./, (initial) => initial.toUpperCase()) ??
              'Prompts go to the address below'}
          </AppText>
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.lg + SPACING.xs, gap: SPACING.lg },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  privacy: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs + 2 },
  privacyText: { flexShrink: 1 },
});
