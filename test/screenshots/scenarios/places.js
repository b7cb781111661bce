const FUNDED_WALLET = {
  coinAmountsSat: [1_100_000],
  channel: { capacitySat: 500_000, localSat: 184_650 },
};

async function openMap(phone, prepareServices = () => {}) {
  await phone.run(prepareServices);
  await phone.setUpWallet();
  await phone.press('Map', 'tab');
}

async function openGiftCards(phone) {
  await phone.press('Shop', 'tab');
  await phone.press(/^Gift cards/);
}

export async function mapNearby(phone) {
  await openMap(phone);
  await phone.waitForText('Near you');
  await phone.capture('map-nearby');
  await phone.press(/^Café Andorinha Azul/);
  await phone.waitForText('Scan to pay');
  await phone.capture('merchant');
  await phone.press('Close');
  for (let step = 0; step < 6; step += 1) await phone.press('Zoom out');
  await phone.capture('map-region');
}

export async function mapWithoutLocation(phone) {
  await openMap(phone, ({ services }) => services.location.setPromptAnswer('denied'));
  await phone.waitForText('Location is off');
  await phone.capture('map-world');
  await phone.fill('Search places', 'coffee');
  await phone.waitForText('4 places');
  await phone.capture('map-search');
  await phone.fill('Search places', 'nothing like this');
  await phone.waitForText('No places found');
  await phone.capture('map-no-results');
  await phone.fill('Search places', 'tablecloth');
  await phone.press(/^Tablecloth/);
  await phone.waitForText('Needs a companion app');
  await phone.capture('merchant-companion-app');
}

export async function mapLoading(phone) {
  await openMap(phone, ({ services }) => services.merchantSource.setFile(new Promise(() => {})));
  await phone.capture('map-loading');
}

export async function mapWithoutData(phone) {
  await openMap(phone, ({ services }) => {
    services.merchantSource.setFile(null);
    services.location.setPermission('denied');
  });
  await phone.waitForText('no merchant data');
  await phone.capture('map-no-data');
}

export async function shopPurchase(phone) {
  await phone.setUpWallet(FUNDED_WALLET);
  await phone.press('Shop', 'tab');
  await phone.capture('shop');
  await phone.page.getByText('Sold by').scrollIntoViewIfNeeded();
  await phone.capture('shop-end');
  await phone.press(/^Gift cards/);
  await phone.waitForText('Corner Coffee');
  await phone.capture('storefront');
  await phone.press(/^Corner Coffee/);
  await phone.waitForText('Review');
  await phone.capture('shop-review');
  await phone.press('Close');
  await phone.waitForText('Not paid yet');
  await phone.capture('order-unpaid');
  await phone.press('How to redeem');
  await phone.capture('external-link');
  await phone.press('Stay');
  await phone.press(/^Review and pay/);
  await phone.press('Confirm with PIN');
  await phone.enterPin();
  await phone.press('Done');
  await phone.waitForText('Order paid');
  await phone.capture('order-paid');
  await phone.press('Back');
  await phone.waitForText('Back to your order');
  await phone.capture('shop-with-order');
  await phone.press(/^Flights/);
  await phone.waitForText('Close this order?');
  await phone.capture('order-close');
  await phone.press('Close');
  await phone.waitForText('Invented products');
}

export async function shopLoading(phone) {
  await phone.setUpWallet();
  await phone.run(({ services }) => {
    services.nativeViews.Storefront = function PendingStorefront() {
      return null;
    };
  });
  await openGiftCards(phone);
  await phone.capture('storefront-loading');
}

export async function shopOffline(phone) {
  await phone.setUpWallet();
  await phone.run(({ sandbox }) => sandbox.setOffline(true));
  await openGiftCards(phone);
  await phone.waitForText('didn’t load');
  await phone.capture('storefront-failed');
  await phone.press('Back');
  await phone.capture('shop-offline');
}
