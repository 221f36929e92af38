import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { version } from '../../../package.json';
import { useServices, useStores } from '../../context/appContext';
import { useAnchor } from '../../hooks/useAnchor';
import { logRejection } from '../../logging/log';
import { formatLog, type CountedLogEntry } from '../../stores/app/logStore';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { RowGroup } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';

const TIME_FORMAT = new Intl.DateTimeFormat('en-GB', { dateStyle: 'medium', timeStyle: 'short' });

function LogEntryRow({ entry: { time, event, detail, count } }: { entry: CountedLogEntry }) {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View>
      <ListRow
        title={event}
        detail={TIME_FORMAT.format(time)}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        trailing={
          <>
            {count > 1 && <Badge label={`${count} times`} />}
            <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={16} color="mutedText" />
          </>
        }
      />
      {isExpanded && (
        <AppText variant="caption" color="mutedText" selectable style={styles.detail}>
          {detail}
        </AppText>
      )}
    </View>
  );
}

/** Needs neither the navigator nor the toast host, so that the error screen can show it. */
export function ProblemLog() {
  const { sharing } = useServices();
  const { entries, clearEntries } = useStore(useStores().log);
  const [shareRef, measureShareAnchor] = useAnchor();

  async function shareLog(): Promise<void> {
    const content = formatLog(entries, `Lintel ${version}, ${Platform.OS} ${Platform.Version}`);
    // A failure appears as the first entry of the list.
    await sharing
      .shareFile({ title: 'Lintel log', format: 'txt', content }, await measureShareAnchor())
      .catch(logRejection('Sharing the log failed'));
  }

  if (entries.length === 0) {
    return (
      <EmptyState
        icon="checkmark-circle-outline"
        title="No problems recorded"
        detail="When something fails, Lintel notes it here. The log stays on this device."
      />
    );
  }
  return (
    <View style={styles.log}>
      <AppText color="mutedText">
        The log holds no names, prompts or API keys. It leaves this device only if you share it.
      </AppText>
      <View style={styles.buttons}>
        <View ref={shareRef} collapsable={false}>
          <Button label="Share log" icon="share-outline" variant="primary" onPress={shareLog} />
        </View>
        <Button label="Clear" onPress={clearEntries} />
      </View>
      <RowGroup>
        {entries.map((entry) => (
          <LogEntryRow key={`${entry.event} ${entry.detail}`} entry={entry} />
        ))}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  log: { gap: SPACING.lg },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  detail: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
