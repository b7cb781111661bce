import { useRouter } from 'expo-router';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Clock from 'lucide-react-native/icons/clock';
import Zap from 'lucide-react-native/icons/zap';
import { useStore } from 'zustand';

import { useRuntime } from '../../providers/application.js';
import { useFormat } from '../../providers/format.js';
import { Notice } from '../common/notice.js';
import { GlassButton } from '../glass/glass-button.js';

/** Takes the place of Confirm while Spending cannot send `amountSat`. */
export function ShortfallActions({ amountSat }) {
  const router = useRouter();
  const { formatSats } = useFormat();
  const { canSendSat, breakdown } = useStore(useRuntime().lightning.store);

  if (canSendSat + breakdown.openingSat >= amountSat) {
    return (
      <>
        <Notice
          accessible
          role="alert"
          icon={Clock}
          color="lightning"
          title="Your transfer is on its way"
          message="You can pay once it confirms. Nothing is sent until you do."
        />
        <GlassButton label="Waiting for a block" isBusy />
      </>
    );
  }
  return (
    <>
      <Notice
        accessible
        role="alert"
        icon={Zap}
        color="lightning"
        title="Insufficient spending balance"
        message={`Spending can send ${formatSats(canSendSat)}. Add to it from Savings.`}
      />
      <GlassButton
        label="Transfer to spending"
        icon={ArrowRight}
        onPress={() => router.navigate('/transfer')}
      />
    </>
  );
}
