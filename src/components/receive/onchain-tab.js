import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import { DUST_LIMIT_SAT } from '../../core/onchain/fees.js';
import { isBelowDustLimit } from '../../core/receive/request-text.js';
import { useIsOffline } from '../../providers/application.js';
import { useFormat } from '../../providers/format.js';
import { Notice } from '../common/notice.js';
import { QrCode } from '../common/qr-code.js';
import { CopyableAddressCard } from './address-card.js';
import { RequestSummary } from './request-summary.js';

/** A request with an address and no invoice. The other tabs fall back to it. */
export function OnchainTab({ request, address, qrPayload, caption = 'To Savings', captionColor }) {
  const { formatSats } = useFormat();
  return (
    <>
      {useIsOffline() && (
        <Notice
          icon={WifiOff}
          title="Offline"
          message="This address still works. The payment shows once you’re back online."
        />
      )}
      {isBelowDustLimit(request.amountSat) && (
        <Notice
          icon={TriangleAlert}
          color="destructive"
          title="Too small to send on-chain"
          message={`Ask for at least ${formatSats(DUST_LIMIT_SAT)}.`}
        />
      )}
      <QrCode value={qrPayload} label="On-chain request QR code" />
      <RequestSummary request={request} />
      {!!address && <CopyableAddressCard {...{ address, caption, captionColor }} />}
    </>
  );
}
