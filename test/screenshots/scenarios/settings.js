export async function settings(phone) {
  await phone.setUpWallet();
  await phone.press('Settings', 'tab');
  await phone.capture('settings');
  for (const page of ['currency', 'address-type', 'autopilot', 'about', 'licences']) {
    await phone.navigate(`/settings/${page}`);
    await phone.capture(page);
  }
}

export async function widgets(phone) {
  await phone.setUpWallet({ coinAmountsSat: [1_284_650] });
  const setFeeRate = (feeRateSatVb) =>
    phone.run(async ({ sandbox, services, runtime }, halfHourSatVb) => {
      services.clock.advance(2 * 60 * 60 * 1000);
      sandbox.regtestChain.setFeeRates({ fastestSatVb: 40, halfHourSatVb });
      await runtime.refresh();
    }, feeRateSatVb);
  for (const feeRateSatVb of [5, 7, 11, 15, 13, 9, 7, 6, 5, 4, 4]) await setFeeRate(feeRateSatVb);
  await phone.navigate('/settings/widgets');
  await phone.capture('widgets');
  await setFeeRate(21.5);
  await phone.press(/^Show balance/, 'switch');
  await phone.capture('widgets-hidden-wait');
}

export async function wakeToPay(phone) {
  await phone.setUpWallet();
  await phone.run(({ services }) => services.notifications.setPermission('denied'));
  await phone.navigate('/settings/wake-to-pay');
  await phone.capture('wake-to-pay-android');
  await phone.run(async ({ services, runtime }) => {
    services.backgroundWork.canStayOnline = false;
    await runtime.lightning.requestNotificationPermission();
  });
  await phone.press(/^Wake to pay/, 'switch');
  await phone.capture('wake-to-pay-ios-denied');
}
