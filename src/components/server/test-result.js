import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useStore } from 'zustand';

import { parseServerUrl } from '../../core/chain/server-url.js';
import { useRuntime } from '../../providers/application.js';
import { useFormat } from '../../providers/format.js';
import { Notice } from '../common/notice.js';

/** Two healthy servers can differ by a block or two for a moment. */
const MAX_NORMAL_LAG_BLOCKS = 2;

/** What the test found, and what the user gives up by saving this server. */
export function TestResult({ serverUrl, tip }) {
  const { formatCount, formatNumber } = useFormat();
  const knownHeight = useStore(useRuntime().chain.store, (state) => state.tip?.height ?? 0);
  const lagBlocks = knownHeight - tip.height;

  return (
    <>
      {lagBlocks > MAX_NORMAL_LAG_BLOCKS ? (
        <Notice
          role="alert"
          icon={TriangleAlert}
          color="onchain"
          title={`This server is ${formatCount(lagBlocks, 'block')} behind`}
          message="Recent payments won’t show until it catches up. It’s best to wait."
        />
      ) : (
        <Notice
          role="alert"
          icon={CircleCheck}
          color="incoming"
          title="This server works"
          message={`It follows the right network and is at block ${formatNumber(tip.height)}.`}
        />
      )}
      {parseServerUrl(serverUrl).protocol === 'electrum' && (
        <Notice message="Electrum servers have no exchange rates, so amounts show in sats only." />
      )}
    </>
  );
}
