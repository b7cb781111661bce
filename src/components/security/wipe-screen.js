import { useRouter } from 'expo-router';
import FileLock from 'lucide-react-native/icons/file-lock';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Zap from 'lucide-react-native/icons/zap';
import { useState } from 'react';
import { useStore } from 'zustand';

import { useApplication, useRuntime } from '../../providers/application.js';
import { useFormat } from '../../providers/format.js';
import { useAction } from '../../providers/use-action.js';
import { useHotWalletRecord } from '../backup/use-hot-wallet-record.js';
import { DetailRow } from '../common/detail-row.js';
import { Heading } from '../common/heading.js';
import { ErrorNotice, Notice } from '../common/notice.js';
import { Screen } from '../common/screen.js';
import { Section } from '../common/section.js';
import { ToggleRow } from '../common/toggle-row.js';
import { GlassButton } from '../glass/glass-button.js';
import { GlassCard } from '../glass/glass-card.js';
import { useRequirePin } from './use-require-pin.js';

export function WipeScreen() {
  const { security } = useApplication();
  const { hotWallet, lightning } = useRuntime();
  const { formatSats } = useFormat();
  const requirePin = useRequirePin();
  const { backedUp, hasPassphrase } = useHotWalletRecord() ?? {};
  const savingsSat = useStore(hotWallet.store, (state) => state.balanceSat);
  const { balanceSat: spendingSat } = useStore(lightning.store);
  const [isAcknowledged, setIsAcknowledged] = useState(false);
  const blockers = lightning.getWipeBlockers();
  const secretName = hasPassphrase ? '12 words and passphrase' : '12 words';

  const wipe = useAction(async () => {
    if (!(await requirePin({ title: 'Enter your PIN to wipe' }))) return;
    // A payment can start while the PIN is being entered; the screen then shows it.
    if (lightning.getWipeBlockers().length === 0) await security.wipe();
  });

  return (
    <Screen
      footer={
        <>
          <ErrorNotice error={wipe.error} />
          <GlassButton
            variant="destructive"
            label="Wipe wallet"
            isDisabled={blockers.length > 0 || !isAcknowledged}
            onPress={wipe.run}
          />
        </>
      }
    >
      <Heading
        title="Wipe this wallet?"
        message="Your keys, history, notes, settings and paired devices are deleted for good."
      />
      {blockers.map(({ code, amountSat }) => (
        <ErrorNotice key={code} error={{ code, details: { amountSat } }} />
      ))}
      <GlassCard hasRows>
        <Section hasDividers>
          <DetailRow label="Savings" value={formatSats(savingsSat)} />
          <DetailRow label="Spending" value={formatSats(spendingSat)} />
        </Section>
      </GlassCard>
      <WipePrecautions isBackedUp={backedUp} />
      {blockers.length === 0 && (
        <ToggleRow
          title="I understand"
          subtitle={`Without my ${secretName}, my bitcoin is lost for good.`}
          isOn={isAcknowledged}
          onChange={setIsAcknowledged}
        />
      )}
    </Screen>
  );
}

/** What to do first, so that the wipe loses nothing. */
function WipePrecautions({ isBackedUp }) {
  const router = useRouter();
  const { backup, lightning } = useRuntime();
  const isFileOutOfDate = useStore(backup.store, (state) => state.isOutOfDate);
  const hasOpenChannel = useStore(lightning.store, ({ channels }) =>
    channels.some(({ state }) => state === 'open'),
  );
  return (
    <>
      {!isBackedUp && (
        <Notice
          icon={ShieldAlert}
          color="destructive"
          title="Back up your 12 words first"
          message="Nothing else can bring this wallet back"
          onPress={() => router.navigate('/backup')}
        />
      )}
      {hasOpenChannel && (
        <Notice
          icon={Zap}
          color="lightning"
          title="Move to savings first"
          message="Otherwise Spending comes back only if your channel’s peer cooperates"
          onPress={() => router.navigate('/move-to-savings')}
        />
      )}
      {isFileOutOfDate && (
        <Notice
          icon={FileLock}
          title="Export a backup file first"
          message="The 12 words don’t hold your notes, tags and Spending history"
          onPress={() => router.navigate('/settings/backup')}
        />
      )}
    </>
  );
}
