import CircleCheck from 'lucide-react-native/icons/circle-check';

import { parseServerUrl } from '../../core/chain/server-url.js';
import { useFormat } from '../../providers/format.js';
import { Notice } from '../common/notice.js';

/** A passed test, and what the user gives up by saving this server. */
export function TestResult({ serverUrl, tip }) {
  const { formatNumber } = useFormat();
  return (
    <>
      <Notice
        role="alert"
        icon={CircleCheck}
        color="incoming"
        title="This server works"
        message={`Right network, at block ${formatNumber(tip.height)}.`}
      />
      {parseServerUrl(serverUrl).protocol === 'electrum' && (
        <Notice message="Electrum servers have no exchange rates, so amounts show in sats only." />
      )}
    </>
  );
}
