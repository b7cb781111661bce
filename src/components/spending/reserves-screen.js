import Anchor from 'lucide-react-native/icons/anchor';
import Lock from 'lucide-react-native/icons/lock';
import Receipt from 'lucide-react-native/icons/receipt';

import { useFormat } from '../../providers/format.js';
import { DetailRow } from '../common/detail-row.js';
import { Heading } from '../common/heading.js';
import { Screen } from '../common/screen.js';
import { Section } from '../common/section.js';
import { GlassCard } from '../glass/glass-card.js';
import { FactList } from './fact-list.js';
import { useSpending } from './use-spending.js';

const RESERVE_FACTS = [
  {
    icon: Lock,
    color: 'lightning',
    title: 'Channel reserve',
    message:
      'Each side keeps a little in the channel, so that neither gains by cheating. It returns to Savings when the channel closes.',
  },
  {
    icon: Receipt,
    color: 'lightning',
    title: 'Closing fee',
    message:
      'Whoever opens a channel sets aside the network fee for closing it. The amount follows network fees, and what is left returns to Savings.',
  },
  {
    icon: Anchor,
    color: 'onchain',
    title: 'Fee reserve',
    message:
      'It pays to close a channel in time if its peer disappears. What is left returns to Savings once you have no channel and no approved peer.',
  },
];

/** Adds up from what can be sent to the Spending balance. */
export function ReservesScreen() {
  const { formatSats } = useFormat();
  const { balanceSat, canSendSat, breakdown, channels } = useSpending();
  const channelReserveSat = channels
    .filter(({ state }) => state === 'open')
    .reduce((sum, { localSat, reserveSat }) => sum + Math.min(localSat, reserveSat), 0);
  const parts = [
    ['Channel reserve', channelReserveSat],
    ['Closing fee', breakdown.openSat - canSendSat - channelReserveSat],
    ['Fee reserve', breakdown.feeReserveSat],
    ['Opening', breakdown.openingSat],
    ['Moving to Savings', breakdown.closingSat + breakdown.recoveringSat],
  ].filter(([, amountSat]) => amountSat > 0);

  return (
    <Screen>
      <Heading title="Reserves" message="Part of Spending is set aside to keep the rest safe." />
      <GlassCard hasRows>
        <Section hasDividers>
          <DetailRow label="Can send" value={formatSats(canSendSat)} />
          {parts.map(([label, amountSat]) => (
            <DetailRow key={label} label={label} value={formatSats(amountSat)} />
          ))}
          <DetailRow label="Spending" value={formatSats(balanceSat)} color="lightning" />
        </Section>
      </GlassCard>
      <FactList facts={RESERVE_FACTS} />
    </Screen>
  );
}
