import {
  Children,
  Fragment,
  isValidElement,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { View } from 'react-native';
import { createStylesHook } from '../theme/theme';
import { spacing } from '../theme/tokens';
import { Card } from './Card';

/** A card with a divider between its children. */
export function RowGroup({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <View style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  divider: { height: 1, marginHorizontal: spacing.lg, backgroundColor: colors.border },
}));
