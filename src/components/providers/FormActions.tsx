import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSizeClass } from '../../hooks/useSizeClass';
import { SPACING } from '../../theme/tokens';
import { Button } from '../ui/Button';

export function FormActions({ children }: { children: ReactNode }) {
  return <View style={styles.actions}>{children}</View>;
}

/** On a phone, the buttons of a FormActions row share its width. */
export function FormButton(props: ComponentProps<typeof Button>) {
  return <Button style={useSizeClass() === 'phone' && styles.stretched} {...props} />;
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: SPACING.sm },
  stretched: { flexGrow: 1 },
});
