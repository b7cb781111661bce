import { useRouter } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { useApplication } from '../../providers/application.js';
import { useAction } from '../../providers/use-action.js';
import { BrandMark } from '../common/brand-mark.js';
import { ErrorNotice } from '../common/notice.js';
import { Screen } from '../common/screen.js';
import { Text } from '../common/text.js';
import { GlassButton } from '../glass/glass-button.js';

export function WelcomeScreen() {
  const router = useRouter();
  const { security } = useApplication();
  const creation = useAction(async () => {
    // After going back, the words that the user may have written down stay the same.
    if (!security.store.getState().hasWallet) await security.createWallet();
    router.navigate('/write-words');
  });

  return (
    <Screen
      leading="none"
      contentStyle={styles.content}
      footer={
        <>
          <ErrorNotice error={creation.error} />
          <GlassButton label="Create wallet" isBusy={creation.isPending} onPress={creation.run} />
          <GlassButton
            variant="secondary"
            label="Restore"
            isDisabled={creation.isPending}
            onPress={() => router.navigate('/restore')}
          />
        </>
      }
    >
      <BrandMark size={180} />
      <View style={styles.texts}>
        <Text variant="amount" role="heading" isCentered style={styles.name}>
          Holdfast
        </Text>
        <Text color="muted" isCentered>
          {'Bitcoin that only you can spend.\nNo account. No middleman.'}
        </Text>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', justifyContent: 'center', gap: 18, paddingBottom: 60 },
  texts: { gap: 6 },
  name: { fontSize: 44 },
});
