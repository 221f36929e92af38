import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createStyleHook } from '../../theme/theme';
import { SPACING } from '../../theme/tokens';

/** The strip of controls above a table or a matrix. */
export function QueryBar({
  style,
  children,
}: {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}) {
  return <View style={[useStyles().bar, style]}>{children}</View>;
}

const useStyles = createStyleHook((colors) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm - 2,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
}));
