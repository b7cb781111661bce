import { Children, Fragment } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../providers/theme.js';
import { Text } from './text.js';

/** A group of rows under an optional caption. */
export function Section({ title, hasDividers = false, children }) {
  const styles = useStyles();
  return (
    <View>
      {!!title && (
        <Text variant="caption" color="muted" role="heading" style={styles.title}>
          {title}
        </Text>
      )}
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {hasDividers && index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

export function Divider() {
  return <View style={useStyles().divider} />;
}

const useStyles = createThemedStyles((colors) => ({
  title: { paddingBottom: 4 },
  divider: { height: 1, backgroundColor: colors.border },
}));
