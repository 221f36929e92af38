import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { useSizeClass } from '../../../hooks/useSizeClass';
import { createStyleHook } from '../../../theme/theme';
import { SPACING } from '../../../theme/tokens';
import { WindowControlsSpacer } from '../../shell/WindowControlsSpacer';
import { IconButton } from '../../ui/IconButton';

interface HeaderBarProps {
  title: ReactNode;
  secondRow?: ReactNode;
  /** Replaces going back to the previous screen. */
  back?: { label: string; onPress(): void };
  /** The controls after the title. */
  children?: ReactNode;
}

/** The frame of the editor's header, with Back. It needs no open canvas. */
export function HeaderBar({ title, secondRow, back, children }: HeaderBarProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const isPhone = useSizeClass() === 'phone';
  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={styles.bar}>
      <View style={[styles.row, isPhone && styles.phoneRow]}>
        <WindowControlsSpacer />
        <IconButton icon="chevron-back" label="Back" onPress={navigation.goBack} {...back} />
        <View style={styles.titleArea}>{title}</View>
        {children}
      </View>
      {!!secondRow && <View style={styles.secondRow}>{secondRow}</View>}
    </SafeAreaView>
  );
}

const useStyles = createStyleHook((colors) => ({
  bar: {
    backgroundColor: colors.surfaceBackground,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  row: {
    minHeight: 59,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: SPACING.md,
  },
  phoneRow: { minHeight: 52, gap: 0, paddingHorizontal: SPACING.xs },
  secondRow: { paddingHorizontal: SPACING.xs, borderTopWidth: 1, borderTopColor: colors.border },
  titleArea: { flex: 1, flexDirection: 'row', paddingRight: SPACING.xs },
}));
