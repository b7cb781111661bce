import { useLocalSearchParams, useRouter } from 'expo-router';
import { useForm } from 'react-hook-form';

import { useRuntime } from '../../providers/application.js';
import { useAction } from '../../providers/use-action.js';
import { ErrorNotice } from '../common/notice.js';
import { Screen } from '../common/screen.js';
import { GlassButton } from '../glass/glass-button.js';
import { NameField } from './name-field.js';
import { NotPairedScreen } from './not-paired-screen.js';
import { useHardwareWallet, usePairedDevice } from './use-hardware-records.js';

/** Renames the wallet `walletId`, or the device `deviceId`. */
export function RenameScreen() {
  const router = useRouter();
  const { hardware } = useRuntime();
  const { walletId, deviceId } = useLocalSearchParams();
  const wallet = useHardwareWallet(walletId);
  const device = usePairedDevice(deviceId);
  const { control, handleSubmit } = useForm({
    defaultValues: { name: wallet?.name ?? device?.label },
  });
  const saving = useAction(async ({ name }) => {
    await (wallet ? hardware.renameWallet(walletId, name) : hardware.renameDevice(deviceId, name));
    router.back();
  });
  if (!wallet && !device) return <NotPairedScreen />;

  const save = handleSubmit(saving.run);
  return (
    <Screen
      title={wallet ? 'Rename wallet' : 'Rename device'}
      footer={<GlassButton label="Save" isBusy={saving.isPending} onPress={save} />}
    >
      <NameField control={control} label="Name" autoFocus onSubmitEditing={save} />
      <ErrorNotice error={saving.error} />
    </Screen>
  );
}
