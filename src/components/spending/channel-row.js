import { useFormat } from '../../providers/format.js';
import { AmountRow } from '../common/amount-row.js';
import { getChannelBalanceSat, useChannelStatus } from './channel-status.js';
import { usePeerNames } from './use-spending.js';

export function ChannelRow({ channel, onPress }) {
  const { formatNumber, formatSats } = useFormat();
  const { icon, color, title, detail } = useChannelStatus(channel);
  const peerName = usePeerNames()(channel.peerNodeId);
  const balanceSat = getChannelBalanceSat(channel);
  const status = `${title} · ${detail}`;
  return (
    <AmountRow
      icon={icon}
      color={color}
      title={peerName}
      status={status}
      amount={formatNumber(balanceSat)}
      caption={`of ${formatNumber(channel.capacitySat)}`}
      amountColor={channel.state === 'open' ? 'foreground' : 'muted'}
      label={`${peerName}, ${formatSats(balanceSat)}, ${status}`}
      onPress={onPress}
    />
  );
}
