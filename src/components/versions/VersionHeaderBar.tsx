import { StyleSheet, View } from 'react-native';

import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useSizeClass } from '../../hooks/useSizeClass';
import type { VersionHeader } from '../../storage/versions/version';
import type { MenuItem } from '../../stores/app/feedbackStore';
import { SPACING } from '../../theme/tokens';
import { ActionButton } from '../editor/actions/ActionButton';
import { useActions } from '../editor/actions/useActions';
import { HeaderBar } from '../editor/bars/HeaderBar';
import { HeaderTitle } from '../editor/bars/HeaderTitle';
import { Button } from '../ui/Button';
import { MenuButton } from '../ui/MenuButton';
import { useVersionActions } from './useVersionActions';
import { formatVersionTime, getVersionTitle } from './versionWording';

export function VersionTitle({ version }: { version: VersionHeader }) {
  return (
    <HeaderTitle
      title={getVersionTitle(version) ?? 'Automatic version'}
      detail={formatVersionTime(version, useCurrentTime())}
    />
  );
}

/** Takes the place of the editor's header while a version is being read. */
export function VersionHeaderBar({ version }: { version: VersionHeader }) {
  const isPhone = useSizeClass() === 'phone';
  const { startRestore, compareWithToday, nameVersion, copyToNewCanvas } = useVersionActions();
  const actions = useActions();

  const getMenuItems = (): MenuItem[] => [
    {
      label: version.name === undefined ? 'Name this version' : 'Rename this version',
      icon: 'bookmark-outline',
      onPress: nameVersion,
    },
    { label: 'Copy to a new canvas', icon: 'copy-outline', onPress: copyToNewCanvas },
    ...actions.getMenuItems([['commandBar']]),
  ];
  const buttons = (
    <View style={[styles.buttons, isPhone && styles.buttonRow]}>
      <Button
        label="Compare with today"
        icon="git-compare-outline"
        onPress={compareWithToday}
        style={isPhone && styles.phoneButton}
      />
      <Button
        label="Restore"
        icon="arrow-undo-outline"
        variant="primary"
        onPress={startRestore}
        style={isPhone && styles.phoneButton}
      />
    </View>
  );

  return (
    <HeaderBar title={<VersionTitle version={version} />} secondRow={isPhone && buttons}>
      <ActionButton id="find" />
      <MenuButton label="Version actions" getItems={getMenuItems} />
      {!isPhone && buttons}
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: SPACING.sm, paddingLeft: SPACING.sm },
  buttonRow: { flexWrap: 'wrap', padding: SPACING.sm },
  phoneButton: { flexGrow: 1, flexShrink: 1 },
});
