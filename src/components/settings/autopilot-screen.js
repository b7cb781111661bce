import { AUTOPILOT_OPTIONS } from '../coins/autopilot-options.js';
import { ChoiceSettingScreen } from './choice-setting-screen.js';

export const AUTOPILOT_SETTING_OPTIONS = [
  ...AUTOPILOT_OPTIONS,
  { value: null, title: 'Off', description: 'I pick the coins for each payment' },
];

export function AutopilotScreen() {
  return (
    <ChoiceSettingScreen
      title="Autopilot"
      introduction="How Holdfast picks coins for an on-chain payment. It never picks a frozen coin, and you can change its choice on Review."
      settingName="autopilotStrategy"
      options={AUTOPILOT_SETTING_OPTIONS}
    />
  );
}
