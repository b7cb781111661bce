import { act, fireEvent, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { SAMPLE_MERCHANTS, SAMPLE_POSITION } from '../../dev/fixtures/merchants.js';
import { createSandbox } from '../../dev/sandbox.js';
import { encodeMerchantFile } from '../../src/core/merchants/merchant-file.js';
import { press, renderApp } from './support/render-app.js';

const HostedMap = (props) => <View testID="hosted-map" {...props} />;

async function openMap({ promptAnswer = 'granted', hasHostedMap = false, prepare } = {}) {
  const sandbox = createSandbox(hasHostedMap ? { nativeViews: { MerchantMap: HostedMap } } : {});
  sandbox.services.location.setPromptAnswer(promptAnswer);
  prepare?.(sandbox.services);
  const app = await renderApp({ sandbox, wallet: {} });
  await press('Map', 'tab');
  return app;
}

const getCamera = () => screen.getByTestId('hosted-map').props.camera;
const searchPlaces = (query) => fireEvent.changeText(screen.getByLabelText('Search places'), query);

test('check 12: with location denied, the Map opens on the world view and search works', async () => {
  await openMap({ promptAnswer: 'denied', hasHostedMap: true });
  await screen.findByText('Location is off');
  expect(getCamera().zoom).toBeLessThan(1);

  searchPlaces('KAVARNA');
  expect(await screen.findByText('1 place')).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Kavárna U Tří Blesků, Café · Praha' }),
  ).toBeOnTheScreen();
});

test('reads no merchant and asks for no position before the tab opens', async () => {
  const { services } = await renderApp({ wallet: {} });
  expect(services.merchantSource.getLoadCount()).toBe(0);
  expect(services.location.getPromptCount()).toBe(0);
});

test('the Map centres on the device once location is allowed', async () => {
  const { services } = await openMap({ promptAnswer: 'blocked', hasHostedMap: true });
  await screen.findByText('Location is off');
  fireEvent(screen.getByTestId('hosted-map'), 'cameraChange', { lat: 0, lon: 8, zoom: 0 });
  services.location.setPermission('granted');
  act(() => services.appState.setState('active'));
  await screen.findByText('Near you');
  expect(getCamera()).toMatchObject(SAMPLE_POSITION);
});

test('a pin opens a sheet with name, category, distance and payment methods', async () => {
  await openMap();
  await screen.findByText('Near you');
  await press('Pin: Padaria Sete Fornos, Bakery');
  expect(await screen.findByRole('heading', { name: 'Padaria Sete Fornos' })).toBeOnTheScreen();
  expect(screen.getByText('Bakery · Lisboa · 870 ft away')).toBeOnTheScreen();
  expect(screen.getByText('Accepts Lightning')).toBeOnTheScreen();
  expect(screen.getByText('No on-chain')).toBeOnTheScreen();
});

test('unknown payment methods read "Accepts bitcoin"', async () => {
  await openMap();
  await press(/^Livraria Página Torta/);
  expect(await screen.findByText('Accepts bitcoin')).toBeOnTheScreen();
});

test('places that no zoom separates open as a list', async () => {
  const [place] = SAMPLE_MERCHANTS;
  const file = encodeMerchantFile([place, { ...place, id: 'neighbour', name: 'Next Door' }]);
  await openMap({ prepare: ({ merchantSource }) => merchantSource.setFile(file) });
  await screen.findByText('Near you');
  await press('2 places, zoom in');
  await press('2 places, zoom in');
  expect(await screen.findByRole('button', { name: 'Show the map' })).toBeOnTheScreen();
});

test('dragging the local map lists the places of the new area', async () => {
  await openMap();
  await screen.findByText('Near you');
  act(() =>
    fireGestureHandler(getByGestureTestId('map-pan'), [
      { state: State.BEGAN, translationX: 0 },
      { state: State.ACTIVE, translationX: 0 },
      { state: State.ACTIVE, translationX: 150 },
      { state: State.END, translationX: 150 },
    ]),
  );
  expect(await screen.findByText('In this area')).toBeOnTheScreen();
});

test('without a network the pins are drawn on the local map', async () => {
  const { sandbox } = await openMap({ hasHostedMap: true });
  await screen.findByText('Near you');
  act(() => sandbox.setOffline(true));
  expect(
    await screen.findByRole('button', { name: /^Pin: Café Andorinha Azul/ }),
  ).toBeOnTheScreen();
  expect(screen.queryByTestId('hosted-map')).toBeNull();
});

test('a map that fails to load gives way to the local map', async () => {
  await openMap({ hasHostedMap: true });
  await screen.findByText('Near you');
  fireEvent(screen.getByTestId('hosted-map'), 'loadError');
  expect(await screen.findByTestId('local-map')).toBeOnTheScreen();
});

test('a blocked permission leads to the system settings', async () => {
  const { services } = await openMap({ promptAnswer: 'blocked' });
  await press(/^Location is off/);
  expect(services.system.openedUrls).toEqual(['app-settings:']);
});

test('a build without merchant data says so', async () => {
  await openMap({ prepare: (services) => services.merchantSource.setFile(null) });
  expect(await screen.findByText('This build has no merchant data')).toBeOnTheScreen();
});
