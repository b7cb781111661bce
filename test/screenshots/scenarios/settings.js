export async function settings(phone) {
  await phone.setUpWallet();
  await phone.press('Settings', 'tab');
  await phone.capture('settings');
  for (const page of ['currency', 'address-type', 'autopilot', 'about', 'licences']) {
    await phone.navigate(`/settings/${page}`);
    await phone.capture(page);
  }
}
