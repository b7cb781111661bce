import { Stack } from 'expo-router';
import { useState } from 'react';

import { PaymentLinkHandler } from '../../src/components/send/payment-link-handler.js';
import {
  FULL_SCREEN_MODAL_OPTIONS,
  getStackOptions,
  MODAL_OPTIONS,
  SHEET_OPTIONS,
  STOREFRONT_OPTIONS,
} from '../../src/lib/navigation.js';
import { RuntimeContext, useApplication } from '../../src/providers/application.js';
import { FiatProvider } from '../../src/providers/fiat.js';
import { useTheme } from '../../src/providers/theme.js';

export const unstable_settings = { anchor: '(tabs)' };

const MODAL_ROUTES = [
  'send',
  'receive',
  'boost',
  'transfer',
  'move-to-savings',
  'recovery',
  'backup',
  'pair',
];
const FULL_SCREEN_ROUTES = ['scan', 'confirm-pin', 'device-approval'];
const SHEET_ROUTES = ['merchant'];

export default function WalletLayout() {
  const { colors } = useTheme();
  const application = useApplication();
  const [runtime] = useState(() => application.store.getState().runtime);
  return (
    <RuntimeContext value={runtime}>
      <FiatProvider>
        <Stack screenOptions={getStackOptions(colors)}>
          <Stack.Screen name="(tabs)" />
          <Stack.Screen name="storefront" options={STOREFRONT_OPTIONS} />
          {declareScreens(MODAL_ROUTES, MODAL_OPTIONS)}
          {declareScreens(FULL_SCREEN_ROUTES, FULL_SCREEN_MODAL_OPTIONS)}
          {declareScreens(SHEET_ROUTES, SHEET_OPTIONS)}
        </Stack>
        <PaymentLinkHandler />
      </FiatProvider>
    </RuntimeContext>
  );
}

function declareScreens(names, options) {
  return names.map((name) => <Stack.Screen key={name} name={name} options={options} />);
}
