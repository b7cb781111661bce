import { useRouter } from 'expo-router';
import Bluetooth from 'lucide-react-native/icons/bluetooth';

import { GlassButton } from '../glass/glass-button.js';

export function PairButton(props) {
  const router = useRouter();
  return (
    <GlassButton
      label="Pair a device"
      icon={Bluetooth}
      onPress={() => router.navigate('/pair')}
      {...props}
    />
  );
}
