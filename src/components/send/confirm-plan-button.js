import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';

import { HOT_WALLET_ID } from '../../core/constants.js';
import { useIsOffline } from '../../providers/application.js';
import { useFormat } from '../../providers/format.js';
import { Notice } from '../common/notice.js';
import { GlassButton } from '../glass/glass-button.js';

/** Confirms `plan`, which is null while there is none. A high fee is confirmed a second time. */
export function ConfirmPlanButton({ walletId, plan, isBusy, onConfirm }) {
  const { formatSats } = useFormat();
  const isOffline = useIsOffline();
  const [questionedFeeSat, setQuestionedFeeSat] = useState(null);
  const isHot = walletId === HOT_WALLET_ID;

  if (plan?.isFeeHigh && plan.feeSat === questionedFeeSat) {
    // The way out takes the place of the first button, so a double tap cannot accept the fee.
    return (
      <>
        <Notice
          accessible
          role="alert"
          icon={TriangleAlert}
          color="destructive"
          title="This fee is high"
          message={`It is ${formatSats(plan.feeSat)}, more than half of the amount.`}
        />
        <GlassButton
          label="Pay this fee"
          variant="destructive"
          isDisabled={isOffline}
          isBusy={isBusy}
          onPress={onConfirm}
        />
        <GlassButton
          label="Change the fee"
          variant="secondary"
          isDisabled={isBusy}
          onPress={() => setQuestionedFeeSat(null)}
        />
      </>
    );
  }
  return (
    <GlassButton
      label={isHot ? 'Confirm with PIN' : 'Approve on device'}
      icon={isHot ? Lock : KeyRound}
      isDisabled={plan === null || isOffline}
      isBusy={isBusy}
      onPress={() => (plan.isFeeHigh ? setQuestionedFeeSat(plan.feeSat) : onConfirm())}
    />
  );
}
