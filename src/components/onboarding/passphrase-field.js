import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TARGET_SIZE } from '../../lib/metrics.js';
import { Icon } from '../common/icon.js';
import { Notice } from '../common/notice.js';
import { PressTarget } from '../common/press-target.js';
import { GlassField } from '../glass/glass-field.js';
import { SECRET_INPUT_PROPS, VISIBLE_PASSPHRASE_KEYBOARD } from './secret-input-props.js';

// Keyboards put these in place of ' " and --.
const TYPOGRAPHIC_PUNCTUATION = /[\u2018\u2019\u201c\u201d\u201e\u2013\u2014]/;

/** The passphrase is used exactly as typed, so what is easy to overlook is pointed out. */
export function PassphraseField({ value, ...fieldProps }) {
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <View style={styles.group}>
      <GlassField
        {...SECRET_INPUT_PROPS}
        label="Passphrase"
        hint="Not your PIN. Every passphrase opens a different wallet, so type it exactly."
        value={value}
        secureTextEntry={!isRevealed}
        keyboardType={isRevealed ? VISIBLE_PASSPHRASE_KEYBOARD : 'default'}
        trailing={
          <PressTarget
            aria-label={isRevealed ? 'Hide passphrase' : 'Show passphrase'}
            onPress={() => setIsRevealed(!isRevealed)}
            style={styles.toggle}
          >
            <Icon icon={isRevealed ? EyeOff : Eye} size={22} color="muted" />
          </PressTarget>
        }
        {...fieldProps}
      />
      {value !== value.trim() && (
        <Notice
          icon={TriangleAlert}
          color="onchain"
          aria-live="polite"
          message="Your passphrase starts or ends with a space. The space counts."
        />
      )}
      {TYPOGRAPHIC_PUNCTUATION.test(value) && (
        <Notice
          icon={TriangleAlert}
          color="onchain"
          aria-live="polite"
          message="Your passphrase has a curly quote or a long dash. They differ from the plain ones."
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: 10, paddingVertical: 6 },
  toggle: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    marginRight: -8,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
