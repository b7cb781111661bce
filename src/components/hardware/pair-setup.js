import { useRouter } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useState } from 'react';
import { Controller, useForm } from 'react-hook-form';

import { findWalletsOfIdentity } from '../../core/hardware/pairing-records.js';
import { ADDRESS_TYPE_TEXT } from '../../lib/address-type-text.js';
import { useRuntime, useServices } from '../../providers/application.js';
import { useAction } from '../../providers/use-action.js';
import { ChoiceRow } from '../common/choice-row.js';
import { ErrorNotice } from '../common/notice.js';
import { Screen } from '../common/screen.js';
import { Section } from '../common/section.js';
import { Text } from '../common/text.js';
import { ToggleRow } from '../common/toggle-row.js';
import { GlassButton } from '../glass/glass-button.js';
import { DeviceErrorActions, DeviceStatus } from './device-status.js';
import { NameField } from './name-field.js';
import { useHardwareWallets } from './use-hardware-records.js';

// Ledger's own app creates Native SegWit accounts unless told otherwise.
const OFFERED_ADDRESS_TYPES = ['p2wpkh', 'p2tr', 'p2sh-p2wpkh', 'p2pkh'];

/** Names the wallet that is open on the device, or says that it is already paired. */
export function PairSetup({ pairing, screenProps, isAddingTypeAtFirst }) {
  const router = useRouter();
  // The records at the time of connecting: the wallet saved here must not count as known.
  const [wallets] = useState(useHardwareWallets());
  const knownWallets = findWalletsOfIdentity(wallets, pairing.identity);
  const [isAddingType, setIsAddingType] = useState(isAddingTypeAtFirst && !pairing.isHidden);
  const hasFreeType = knownWallets.length < OFFERED_ADDRESS_TYPES.length;

  if (knownWallets.length === 0 || (isAddingType && hasFreeType)) {
    return <WalletForm {...{ pairing, screenProps, wallets, knownWallets }} />;
  }

  const [{ name, hasPassphrase }] = knownWallets;
  if (pairing.isHidden && !hasPassphrase) {
    return (
      <Screen {...screenProps} footer={<DeviceErrorActions onRetry={pairing.proceed} />}>
        <DeviceStatus
          title="No hidden wallet is open"
          message={`Your device still has “${name}” open. Enter the passphrase on the device, then try again.`}
          badgeIcon={KeyRound}
        />
      </Screen>
    );
  }

  const footer = (
    <>
      {hasFreeType && (
        <GlassButton
          label="Add another address type"
          variant="secondary"
          onPress={() => setIsAddingType(true)}
        />
      )}
      <GlassButton label="Done" onPress={() => router.back()} />
    </>
  );
  return (
    <Screen {...screenProps} footer={footer}>
      <DeviceStatus
        title="Already paired"
        message={`Your device has “${name}” open, and it’s ready to use on this phone.`}
        badgeIcon={Check}
        color="incoming"
      />
    </Screen>
  );
}

function getDefaultValues({ pairing, wallets, knownWallets, takenTypes }) {
  // A second fingerprint on a device whose standard wallet is known comes from a passphrase.
  const hasStandardWallet = wallets.some(
    ({ deviceId, hasPassphrase }) => deviceId === pairing.identity.device.id && !hasPassphrase,
  );
  const hasPassphrase = knownWallets[0]?.hasPassphrase ?? (pairing.isHidden || hasStandardWallet);
  const baseName = hasPassphrase ? 'Hidden wallet' : 'Cold storage';
  const sameNameCount = wallets.filter(({ name }) => name.startsWith(baseName)).length;
  return {
    name: sameNameCount === 0 ? baseName : `${baseName} ${sameNameCount + 1}`,
    addressType: OFFERED_ADDRESS_TYPES.find((addressType) => !takenTypes.includes(addressType)),
    hasPassphrase,
  };
}

function WalletForm({ pairing, screenProps, wallets, knownWallets }) {
  const { hardware } = useRuntime();
  const { haptics } = useServices();
  const takenTypes = knownWallets.map(({ addressType }) => addressType);
  const { control, handleSubmit } = useForm({
    defaultValues: getDefaultValues({ pairing, wallets, knownWallets, takenTypes }),
  });
  const saving = useAction(async (values) => {
    pairing.finish(await hardware.pairWallet({ identity: pairing.identity, ...values }));
    haptics.playSuccess();
  });

  const footer = (
    <>
      <ErrorNotice error={saving.error} />
      <GlassButton
        label="Add wallet"
        isBusy={saving.isPending}
        onPress={handleSubmit(saving.run)}
      />
    </>
  );
  return (
    <Screen {...screenProps} title="Set up wallet" footer={footer}>
      <NameField control={control} label="Wallet name" />
      <Controller
        control={control}
        name="addressType"
        render={({ field }) => <AddressTypeChoice {...field} takenTypes={takenTypes} />}
      />
      <Text variant="caption" color="muted">
        Already have bitcoin on this device? Choose the address type that you used before. You can
        add the other types later.
      </Text>
      {knownWallets.length === 0 && (
        <Controller
          control={control}
          name="hasPassphrase"
          render={({ field }) => (
            <ToggleRow
              title="Hidden wallet"
              subtitle="I entered a passphrase on the device"
              isOn={field.value}
              onChange={field.onChange}
            />
          )}
        />
      )}
    </Screen>
  );
}

function AddressTypeChoice({ value, onChange, takenTypes }) {
  return (
    <Section title="Address type" hasDividers>
      {OFFERED_ADDRESS_TYPES.map((addressType) => {
        const { title, description } = ADDRESS_TYPE_TEXT[addressType];
        const isTaken = takenTypes.includes(addressType);
        return (
          <ChoiceRow
            key={addressType}
            title={title}
            subtitle={isTaken ? 'Already paired' : description}
            isSelected={addressType === value}
            isDisabled={isTaken}
            onPress={() => onChange(addressType)}
          />
        );
      })}
    </Section>
  );
}
