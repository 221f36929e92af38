import { Portal, PortalHost } from '@gorhom/portal';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useSizeClass } from '../../../hooks/useSizeClass';
import { SPACING } from '../../../theme/tokens';
import { Card } from '../../ui/Card';
import { ActionMenuButton } from '../actions/ActionButton';
import { SELECTION_MENU, SELECTION_TOOLBAR } from '../actions/actionLists';
import { ActionButtons } from '../bars/Toolbar';

const DOCK_NAME = 'selectionMenuDock';

function SelectionCard() {
  return (
    <Card isFloating role="toolbar" aria-label="Selection" style={styles.menu}>
      <ActionButtons list={SELECTION_TOOLBAR} hasTitles />
      <ActionMenuButton label="More actions" list={SELECTION_MENU} />
    </Card>
  );
}

/** A menu floats next to its items. On a phone it would hide whole nodes there, so it is docked. */
export function DockedOnPhone({ children }: { children: ReactNode }) {
  return useSizeClass() === 'phone' ? <Portal hostName={DOCK_NAME}>{children}</Portal> : children;
}

export function SelectionMenu() {
  return (
    <DockedOnPhone>
      <SelectionCard />
    </DockedOnPhone>
  );
}

export function SelectionMenuDock() {
  return <PortalHost name={DOCK_NAME} />;
}

const styles = StyleSheet.create({
  menu: { flexDirection: 'row', paddingHorizontal: SPACING.xs, paddingVertical: 2 },
});
