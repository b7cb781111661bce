import KeyRound from 'lucide-react-native/icons/key-round';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { HOT_WALLET_ID } from '../../core/constants.js';
import { useApplication } from '../../providers/application.js';
import { useAction } from '../../providers/use-action.js';
import { Heading } from '../common/heading.js';
import { ErrorNotice, Notice } from '../common/notice.js';
import { Screen } from '../common/screen.js';
import { GlassButton } from '../glass/glass-button.js';
import { MnemonicCard } from './mnemonic-card.js';

/** Shows the words on request, and hides them whenever the app leaves the foreground. */
export function MnemonicStep({ isCapturePossible, leading, onLeave, onContinue, onSkip }) {
  const { registry, security, services } = useApplication();
  const [words, setWords] = useState(null);
  const [hasRevealed, setHasRevealed] = useState(false);
  const reveal = useAction(async () => {
    setWords((await security.vault.readMnemonic()).split(' '));
    setHasRevealed(true);
  });

  useEffect(
    () =>
      services.appState.subscribe((state) => {
        if (state !== 'active') setWords(null);
      }),
    [services],
  );

  function skipBackup() {
    setWords(null);
    onSkip();
  }

  return (
    <Screen leading={leading} onLeave={onLeave}>
      <Heading
        title={'Write down these 12\u00a0words'}
        message="They are the only way back in if you lose this phone. Anyone who sees them can take your bitcoin."
      />
      {registry.getWallet(HOT_WALLET_ID)?.hasPassphrase && (
        <Notice
          icon={KeyRound}
          color="onchain"
          title="The words alone are not enough"
          message="This wallet also needs its passphrase. Keep it safe, apart from the words."
        />
      )}
      {isCapturePossible && (
        <Notice
          icon={TriangleAlert}
          color="destructive"
          title="Screenshots could not be blocked"
          message="Make sure that nothing is recording or sharing your screen."
        />
      )}
      <MnemonicCard words={words} isRevealing={reveal.isPending} onReveal={reveal.run} />
      {/* These scroll with the words, so a small screen shows all twelve before the way on. */}
      <View style={styles.actions}>
        <ErrorNotice error={reveal.error} />
        <GlassButton label="I wrote them down" isDisabled={!hasRevealed} onPress={onContinue} />
        {onSkip && <GlassButton variant="plain" label="Skip for now" onPress={skipBackup} />}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { marginTop: 'auto', gap: 10 },
});
