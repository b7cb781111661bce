import { ADDRESS_TYPE_TEXT } from '../../lib/address-type-text.js';
import { ChoiceSettingScreen } from './choice-setting-screen.js';

const OPTIONS = Object.entries(ADDRESS_TYPE_TEXT).map(([value, text]) => ({ value, ...text }));

export function AddressTypeScreen() {
  return (
    <ChoiceSettingScreen
      title="Address type"
      introduction="The type of your new receive addresses. Your balance always covers all four, and you can pay any of them."
      settingName="addressType"
      options={OPTIONS}
    />
  );
}
