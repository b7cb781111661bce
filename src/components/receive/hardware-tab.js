import EyeOff from 'lucide-react-native/icons/eye-off';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../common/chip.js';
import { GlassButton } from '../glass/glass-button.js';
import {
  DeviceConnecting,
  DeviceError,
  DeviceErrorActions,
  DeviceStatus,
} from '../hardware/device-status.js';
import { PairButton } from '../hardware/pair-button.js';
import { AddressCard } from './address-card.js';
import { OnchainTab } from './onchain-tab.js';

/** No code, copy or share exists for an address until the device has confirmed it. */
export function HardwareTab({ hardware, ...tabProps }) {
  const { records, record, isVerified, selectWallet } = hardware;
  if (!record) {
    return (
      <DeviceStatus
        title="No device paired"
        message="Pair a Ledger to receive to keys that never touch this phone."
      />
    );
  }
  return (
    <>
      {records.length > 1 && (
        <View role="radiogroup" aria-label="Wallet" style={styles.wallets}>
          {records.map(({ id, name, hasPassphrase }) => (
            <Chip
              key={id}
              role="radio"
              aria-checked={id === record.id}
              label={name}
              icon={hasPassphrase ? EyeOff : undefined}
              isSelected={id === record.id}
              onPress={() => selectWallet(id)}
            />
          ))}
        </View>
      )}
      {isVerified ? (
        <OnchainTab
          {...tabProps}
          caption={`Verified on your device · ${record.name}`}
          captionColor="incoming"
        />
      ) : (
        <Verification hardware={hardware} />
      )}
    </>
  );
}

function Verification({ hardware: { record, status, error, promptedAddress } }) {
  if (status === 'failed') return <DeviceError error={error} />;
  if (status === 'connecting') return <DeviceConnecting />;
  if (status === 'prompting') {
    return (
      <DeviceStatus
        title="Compare the address"
        message="Approve on your device only if every character is the same."
        displayText={`Address\n${promptedAddress.slice(0, 10)}…`}
        isWaiting
        isCompact
      >
        <AddressCard caption="Not verified yet" address={promptedAddress} />
      </DeviceStatus>
    );
  }
  return (
    <DeviceStatus
      title="Verify on your device"
      message={`Your device shows the address of “${record.name}” first, so you know it’s yours before you share it.`}
      displayText={'Verify bitcoin\naddress'}
      badgeIcon={ShieldCheck}
    />
  );
}

/** The footer until the address is verified. */
export function HardwareActions({ hardware }) {
  const { record, receiveAddress, status, error, verify, cancel } = hardware;
  if (!record) return <PairButton />;
  if (status === 'failed') return <DeviceErrorActions error={error} onRetry={verify} />;
  if (status !== 'idle') return <GlassButton label="Cancel" variant="secondary" onPress={cancel} />;
  return (
    <GlassButton
      label="Show on device"
      icon={ShieldCheck}
      isDisabled={!receiveAddress}
      onPress={verify}
    />
  );
}

const styles = StyleSheet.create({
  wallets: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: 8,
    rowGap: 4,
    marginVertical: -6,
  },
});
