import { act, screen } from '@testing-library/react-native';

import { waitUntil } from '../../dev/wait-until.js';
import { navigate, press, renderApp } from './support/render-app.js';

test('hiding the balance removes it from the preview and from the home screen', async () => {
  const { services } = await renderApp({ wallet: { coinAmountsSat: [21_000] } });
  navigate('/settings/widgets');
  await screen.findByLabelText(/^Balance, 21,000 sats/);

  await press(/^Show balance/, 'switch');
  expect(await screen.findByLabelText(/^Balance, .*Hidden$/)).toBeOnTheScreen();
  expect(services.widgets.snapshot.balance).toBeNull();
});

test('turning wake to pay on keeps the node online', async () => {
  const channel = { capacitySat: 200_000, localSat: 100_000 };
  const { services } = await renderApp({ wallet: { channel } });
  navigate('/settings/wake-to-pay');
  expect(services.backgroundWork.isKeptAlive).toBe(false);

  await press(/^Wake to pay/, 'switch');
  await act(() => waitUntil(() => services.backgroundWork.isKeptAlive));
});
