import { FIAT_CODES } from '../../core/constants.js';
import { ChoiceSettingScreen } from './choice-setting-screen.js';

const CURRENCY_NAMES = {
  USD: 'US dollar',
  EUR: 'Euro',
  GBP: 'British pound',
  CAD: 'Canadian dollar',
  CHF: 'Swiss franc',
  AUD: 'Australian dollar',
  JPY: 'Japanese yen',
};

const OPTIONS = FIAT_CODES.map((fiatCode) => ({
  value: fiatCode,
  title: fiatCode,
  description: CURRENCY_NAMES[fiatCode],
}));

export function CurrencyScreen() {
  return (
    <ChoiceSettingScreen
      title="Currency"
      introduction="Prices come from your server. A price that is over an hour old shows as a dash."
      settingName="fiatCode"
      options={OPTIONS}
    />
  );
}
