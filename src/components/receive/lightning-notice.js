import { useRouter } from 'expo-router';
import ZapOff from 'lucide-react-native/icons/zap-off';
import { useStore } from 'zustand';

import { useRuntime } from '../../providers/application.js';
import { useFormat } from '../../providers/format.js';
import { Notice } from '../common/notice.js';

const NO_CAPACITY_TITLE = 'No Lightning capacity; receiving on-chain';

/** Says why the Lightning tab shows an on-chain request, and leads to Spending where that helps. */
export function LightningNotice({ availability }) {
  const router = useRouter();
  const { formatSats } = useFormat();
  const { store } = useRuntime().lightning;
  const inboundCapacitySat = useStore(store, (state) => state.inboundCapacitySat);
  const hasChannel = useStore(store, ({ channels }) => channels.length > 0);

  const remedy = hasChannel
    ? 'Every sat you pay from Spending makes room to receive one.'
    : 'Move some Savings to Spending. Every sat you pay from it then makes room to receive one.';
  const texts = {
    overCapacity: {
      title: 'Amount exceeds Lightning capacity; receiving on-chain',
      message:
        inboundCapacitySat > 0
          ? `You can receive up to ${formatSats(inboundCapacitySat)} instantly.`
          : remedy,
    },
    noChannel: { title: NO_CAPACITY_TITLE, message: remedy },
    noCapacity: { title: NO_CAPACITY_TITLE, message: remedy },
    channelOpening: {
      title: NO_CAPACITY_TITLE,
      message: `Your transfer to Spending is still confirming. ${remedy}`,
    },
    unavailable: {
      title: 'Lightning is unavailable; receiving on-chain',
      message: 'Open Spending to see why.',
    },
  };
  const isAnswered = availability === 'overCapacity' && inboundCapacitySat > 0;
  return (
    <Notice
      icon={ZapOff}
      color="lightning"
      {...texts[availability]}
      onPress={isAnswered ? undefined : () => router.replace('/spending')}
    />
  );
}
