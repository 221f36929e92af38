import { StyleSheet, View } from 'react-native';

import type { DeviceLlm } from '../../api/onDevice/deviceLlm';
import { useStores } from '../../context/appContext';
import { useFeedback } from '../../hooks/useFeedback';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { ProgressBar } from '../ui/ProgressBar';
import { describeDeviceLlm } from './providerWording';
import { useStorageAction } from './useStorageAction';

const MIN_TEXT_WIDTH = 130;

export function DeviceLlmRow({ llm, isActive }: { llm: DeviceLlm; isActive: boolean }) {
  const stores = useStores();
  const { downloadLlm, pauseDownload } = stores.deviceLlms.getState();
  const { activateDeviceLlm, removeDeviceLlm } = stores.providers.getState();
  const { requestConfirmation } = useFeedback();
  const runAction = useStorageAction();
  const { id, name, status, url, byteCount, writtenByteCount } = llm;
  const isTransferring = status === 'downloading' || status === 'paused';
  const isFailed = status === 'failed';

  function confirmDeletion(): Promise<boolean> {
    return requestConfirmation({
      title: isTransferring ? 'Cancel the download?' : 'Delete this AI model?',
      message: isTransferring
        ? `What has been downloaded of “${name}” will be deleted.`
        : `“${name}” will be deleted from this device.`,
      confirmLabel: isTransferring ? 'Cancel download' : 'Delete',
      cancelLabel: 'Keep',
      isDestructive: true,
    });
  }

  async function deleteLlm() {
    if (isFailed || (await confirmDeletion()))
      await runAction("Couldn't delete the AI model", () => removeDeviceLlm(id));
  }

  const renderButton = (label: string, onPress: () => Promise<void>) => (
    <Button variant="tinted" label={label} aria-label={`${label} ${name}`} onPress={onPress} />
  );

  return (
    <View style={styles.row}>
      <View style={styles.summary}>
        <Icon
          name={isFailed ? 'alert-circle-outline' : 'cube-outline'}
          size={22}
          color={isFailed ? 'error' : 'mutedText'}
        />
        <View style={styles.texts}>
          <AppText variant="emphasis">{name}</AppText>
          <AppText
            variant="caption"
            color={isFailed ? 'error' : 'mutedText'}
            role={isFailed ? 'alert' : undefined}
          >
            {describeDeviceLlm(llm)}
          </AppText>
        </View>
        <View style={styles.actions}>
          {status === 'downloading' && (
            <IconButton
              icon="pause"
              label={`Pause ${name}`}
              isActive
              onPress={() => pauseDownload(id)}
            />
          )}
          {status === 'paused' && (
            <IconButton
              icon="play"
              label={`Resume ${name}`}
              isActive
              onPress={() => downloadLlm(id)}
            />
          )}
          {isFailed && !!url && renderButton('Download', () => downloadLlm(id))}
          {status === 'ready' && isActive && <Badge label="In use" isAccented />}
          {status === 'ready' &&
            !isActive &&
            renderButton('Use', () =>
              runAction("Couldn't save your choice", () => activateDeviceLlm(id)),
            )}
          <IconButton
            icon={isTransferring ? 'close-outline' : 'trash-outline'}
            label={`${isTransferring ? 'Cancel' : 'Delete'} ${name}`}
            color="mutedText"
            disabled={status === 'copying'}
            onPress={deleteLlm}
          />
        </View>
      </View>
      {isTransferring && !!byteCount && (
        <View style={styles.progress}>
          <ProgressBar fraction={writtenByteCount / byteCount} label={`Download of ${name}`} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.sm, padding: SPACING.md, paddingRight: SPACING.xs },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
    rowGap: SPACING.sm,
  },
  texts: { flexGrow: 1, flexBasis: MIN_TEXT_WIDTH, gap: 2 },
  actions: { flexDirection: 'row', alignItems: 'center', marginLeft: 'auto' },
  progress: { paddingRight: SPACING.sm },
});
