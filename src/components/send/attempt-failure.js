import { useRouter } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import RouteOff from 'lucide-react-native/icons/route-off';
import Unplug from 'lucide-react-native/icons/unplug';

import { useErrorText, useFormat } from '../../providers/format.js';
import { useAction } from '../../providers/use-action.js';
import { useNow } from '../../providers/use-now.js';
import { Screen } from '../common/screen.js';
import { StatusView } from '../common/status-view.js';
import { Text } from '../common/text.js';
import { GlassButton } from '../glass/glass-button.js';
import { useRequirePin } from '../security/use-require-pin.js';

const EXPIRY_CHECK_INTERVAL_MS = 1000;
const ERROR_ICONS = { NO_ROUTE: RouteOff, INVOICE_EXPIRED: ClockAlert, PEER_OFFLINE: Unplug };
const LOST_ANSWER_MESSAGE =
  'The server didn’t answer. Holdfast keeps sending this same transaction, which can’t be paid twice. Don’t make a new payment.';
const LATE_REFUSAL_MESSAGE =
  'Sending failed, but this transaction may still reach the network. Check your activity before you pay again.';

/** Says what went wrong and whether money moved, with Retry where a retry is safe and can work. */
export function AttemptFailure({ attempt, state: { status, error }, onClose, onChangeFee }) {
  const router = useRouter();
  const { formatSats } = useFormat();
  const requirePin = useRequirePin();
  const errorText = useErrorText(error);
  const canRetry = attempt.canRetry(useNow(EXPIRY_CHECK_INTERVAL_MS));

  const retry = useAction(async () => {
    const isPinRequired = attempt.isPinRequired();
    const title = `Pay ${formatSats(attempt.amountSat)}`;
    if (isPinRequired && !(await requirePin({ title }))) return;
    await attempt.send({ isPinVerified: isPinRequired });
  });

  function describeFunds() {
    if (error.code === 'INVOICE_ALREADY_PAID') return 'Nothing more was sent.';
    if (attempt.plan && attempt.plan.kind !== 'payment') return 'The boost cost you nothing.';
    return `Your ${formatSats(attempt.amountSat)} never left your wallet.`;
  }

  const footer = (
    <>
      {error.code === 'INSUFFICIENT_SPENDING_BALANCE' && (
        <GlassButton
          label="Transfer to spending"
          variant="secondary"
          onPress={() => router.navigate('/transfer')}
        />
      )}
      {status === 'failed' && error.details?.reason === 'feeTooLow' && (
        <GlassButton label="Change the fee" variant="secondary" onPress={onChangeFee} />
      )}
      {canRetry && <GlassButton label="Retry" icon={RotateCw} onPress={() => retry.run()} />}
      <GlassButton label="Close" variant={canRetry ? 'plain' : 'primary'} onPress={onClose} />
    </>
  );

  return (
    <Screen leading="none" footer={footer}>
      {status === 'unconfirmed' ? (
        <StatusView
          icon={Hourglass}
          color="onchain"
          title="It may have been sent"
          message={
            error.code === 'BROADCAST_UNCONFIRMED' ? LOST_ANSWER_MESSAGE : LATE_REFUSAL_MESSAGE
          }
        />
      ) : (
        <StatusView
          icon={ERROR_ICONS[error.code] ?? CircleAlert}
          color="destructive"
          {...errorText}
        >
          <Text variant="label" isCentered>
            {describeFunds()}
          </Text>
        </StatusView>
      )}
    </Screen>
  );
}
