import { useRouter } from 'expo-router';
import Server from 'lucide-react-native/icons/server';
import { StyleSheet } from 'react-native';

import { parseServerUrl } from '../../core/chain/server-url.js';
import { useServices, useSettings } from '../../providers/application.js';
import { GlassButton } from '../glass/glass-button.js';

/** Leads to the choice of the server that a restore asks, and names one that was chosen. */
export function ServerOption() {
  const router = useRouter();
  const { defaultServerUrl } = useServices();
  const serverUrl = useSettings((settings) => settings.serverUrl);
  const isDefault = serverUrl === defaultServerUrl;
  return (
    <GlassButton
      variant="plain"
      icon={Server}
      label={isDefault ? 'My server' : `Server: ${parseServerUrl(serverUrl).host}`}
      style={styles.button}
      onPress={() => router.navigate('/choose-server')}
    />
  );
}

const styles = StyleSheet.create({
  button: { maxWidth: '100%' },
});
