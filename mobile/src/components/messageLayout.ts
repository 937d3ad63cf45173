import { StyleSheet } from 'react-native';
import { spacing } from '../theme/tokens';

/** A message with its action. An action wider than 30% of the row moves under the text. */
export const messageLayout = StyleSheet.create({
  row: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  text: { flexGrow: 1, flexBasis: '70%', paddingVertical: spacing.md },
});
