import { SectionList, View } from 'react-native';

import { useCurrentTime } from '../../hooks/useCurrentTime';
import type { VersionKind, VersionSummary } from '../../storage/versions/version';
import { RECENT_VERSION_COUNT } from '../../storage/versions/versionThinning';
import { createStyleHook } from '../../theme/theme';
import { RADIUS, SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { describeVersion, groupVersionsByDay } from './versionWording';

export const VERSION_COLUMN_WIDTH = 640;

const KIND_ICONS: Record<VersionKind, IconName> = {
  import: 'download-outline',
  export: 'share-outline',
  merge: 'document-outline',
  beforeMerge: 'git-merge-outline',
  beforeRows: 'grid-outline',
  beforeRestore: 'arrow-undo-outline',
  beforeAgent: 'sparkles-outline',
  timed: 'time-outline',
  named: 'bookmark-outline',
};

const THINNING_TEXT = `Named versions, imports, exports and files used for an update are always kept. Of the others, Lintel keeps the latest ${RECENT_VERSION_COUNT} and the last of each day.`;

function VersionIcon({ version }: { version: VersionSummary }) {
  const styles = useStyles();
  const isNamed = version.name !== undefined;
  return (
    <View style={[styles.iconTile, isNamed && styles.namedIconTile]}>
      <Icon
        name={KIND_ICONS[isNamed ? 'named' : version.kind]}
        size={18}
        color={isNamed ? 'accent' : 'mutedText'}
      />
    </View>
  );
}

interface VersionListProps {
  /** Newest first. */
  versions: readonly VersionSummary[];
  onOpen(version: VersionSummary): void;
}

/** One card per day. Each row draws its part of the card, so that a long list stays virtualized. */
export function VersionList({ versions, onOpen }: VersionListProps) {
  const styles = useStyles();
  const days = groupVersionsByDay(versions, useCurrentTime());
  return (
    <SectionList
      sections={days.map((day) => ({ title: day.title, data: day.versions }))}
      keyExtractor={({ sequence }) => String(sequence)}
      stickySectionHeadersEnabled={false}
      initialNumToRender={20}
      contentContainerStyle={styles.content}
      renderSectionHeader={({ section }) => (
        <AppText role="heading" variant="label" color="mutedText" style={styles.heading}>
          {section.title}
        </AppText>
      )}
      renderItem={({ item, index, section }) => (
        <View
          style={[
            styles.cardPart,
            index === 0 && styles.cardTop,
            index === section.data.length - 1 && styles.cardBottom,
          ]}
        >
          <ListRow
            {...describeVersion(item)}
            leading={<VersionIcon version={item} />}
            trailing={<Icon name="chevron-forward" size={18} color="mutedText" />}
            onPress={() => onOpen(item)}
            style={styles.row}
          />
        </View>
      )}
      ListFooterComponent={
        <AppText variant="caption" color="mutedText" style={styles.heading}>
          {THINNING_TEXT}
        </AppText>
      }
    />
  );
}

const useStyles = createStyleHook((colors) => ({
  content: {
    width: '100%',
    maxWidth: VERSION_COLUMN_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: SPACING.lg,
  },
  heading: { paddingTop: SPACING.lg, paddingBottom: SPACING.sm },
  cardPart: {
    overflow: 'hidden',
    backgroundColor: colors.surfaceBackground,
    borderColor: colors.border,
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  cardTop: { borderTopWidth: 1, borderTopLeftRadius: RADIUS.lg, borderTopRightRadius: RADIUS.lg },
  cardBottom: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.lg,
    borderBottomRightRadius: RADIUS.lg,
  },
  row: { paddingHorizontal: SPACING.md },
  iconTile: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 17,
    backgroundColor: colors.screenBackground,
  },
  namedIconTile: { backgroundColor: colors.accentBackground },
}));
