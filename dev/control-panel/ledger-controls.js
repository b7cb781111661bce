import Usb from 'lucide-react-native/icons/usb';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Chip } from '../../src/components/common/chip.js';
import { Notice } from '../../src/components/common/notice.js';
import { ToggleRow } from '../../src/components/common/toggle-row.js';
import { TEST_PASSPHRASE } from '../fixtures/credentials.js';
import { ChipRow, PanelSection } from './panel-section.js';

const SWITCHES = [
  { title: 'Approve by itself', field: 'isAutoApproving', onValue: true, offValue: false },
  { title: 'Bluetooth on', field: 'bluetooth', onValue: 'on', offValue: 'off' },
  { title: 'In range', field: 'isInRange', onValue: true, offValue: false },
  { title: 'Unlocked', field: 'isLocked', onValue: false, offValue: true },
  { title: 'Bitcoin app open', field: 'isAppOpen', onValue: true, offValue: false },
  { title: 'Hidden wallet', field: 'passphrase', onValue: TEST_PASSPHRASE, offValue: '' },
];

function describePrompt({ type, address, outputs, feeSat }) {
  if (type === 'address') return address;
  const outputLines = outputs.map((output) => `${output.amountSat} sats to ${output.address}`);
  return [...outputLines, `Fee ${feeSat} sats`].join('\n');
}

/** The fake Ledger's screen and buttons, while it waits for an answer. */
export function LedgerPrompt({ signer }) {
  const prompt = useStore(signer.store, (state) => state.prompt);
  if (!prompt) return null;
  return (
    <View style={styles.prompt}>
      <Notice icon={Usb} title="The Ledger shows" message={describePrompt(prompt)} />
      <ChipRow>
        <Chip label="Approve" isSelected onPress={signer.approve} />
        <Chip label="Reject" onPress={signer.reject} />
        <Chip label="Unplug" onPress={signer.disconnect} />
      </ChipRow>
    </View>
  );
}

export function LedgerControls({ signer }) {
  const state = useStore(signer.store);
  return (
    <PanelSection title="Fake Ledger">
      {SWITCHES.map(({ title, field, onValue, offValue }) => (
        <ToggleRow
          key={field}
          title={title}
          isOn={state[field] === onValue}
          onChange={(isOn) => signer.configure({ [field]: isOn ? onValue : offValue })}
        />
      ))}
    </PanelSection>
  );
}

const styles = StyleSheet.create({
  prompt: { gap: 6, paddingHorizontal: 20, paddingBottom: 12 },
});
