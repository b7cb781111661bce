import { StyleSheet, View } from 'react-native';

import { Text } from './text.js';

/** A page's large title and its introduction. */
export function Heading({ title, message, isCentered = false }) {
  return (
    <View style={styles.heading}>
      <Text variant="title" role="heading" isCentered={isCentered}>
        {title}
      </Text>
      {!!message && (
        <Text color="muted" isCentered={isCentered}>
          {message}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 10 },
});
