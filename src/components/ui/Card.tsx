import { Children, Fragment, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { createStyleHook } from '../../theme/theme';
import { FLOATING_SHADOW, RADIUS } from '../../theme/tokens';

interface CardProps extends ViewProps {
  /** For a card above the canvas or the page. */
  isFloating?: boolean;
}

export function Card({ isFloating, style, ...props }: CardProps) {
  const styles = useStyles();
  return (
    <View style={[styles.card, isFloating ? styles.floating : styles.flat, style]} {...props} />
  );
}

export function Divider() {
  return <View style={useStyles().divider} />;
}

/** A card with a divider between its children. */
export function RowGroup({ children }: { children: ReactNode }) {
  return (
    <Card>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

const useStyles = createStyleHook((colors) => ({
  card: {
    backgroundColor: colors.surfaceBackground,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: RADIUS.lg,
  },
  flat: { overflow: 'hidden' },
  floating: { boxShadow: FLOATING_SHADOW },
  divider: { height: 1, backgroundColor: colors.border },
}));
