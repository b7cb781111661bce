import { StyleSheet } from 'react-native';

import { MIN_TARGET_SIZE } from '../../lib/metrics.js';
import { useServices } from '../../providers/application.js';
import { PressTarget } from '../common/press-target.js';
import { Text } from '../common/text.js';

const COPYRIGHT_URL = 'https://www.openstreetmap.org/copyright';

/** The credit that the merchant data's licence requires. */
export function Attribution({ style, textStyle }) {
  const { system } = useServices();
  return (
    <PressTarget
      role="link"
      pressedScale={0.98}
      onPress={() => system.openUrl(COPYRIGHT_URL)}
      style={[styles.link, style]}
    >
      <Text variant="tab" color="muted" maxFontSizeMultiplier={1} style={textStyle}>
        © OpenStreetMap contributors, via BTC Map
      </Text>
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center' },
});
