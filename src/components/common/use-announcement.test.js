import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { Notice } from './notice.js';
import { StatusView } from './status-view.js';
import { Text } from './text.js';

const listAnnouncements = () =>
  AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls.map(([text]) => text);
const selectOnIos = (texts) => (Platform.OS === 'ios' ? texts : []);

beforeEach(jest.clearAllMocks);

test('an alert text is announced on iOS', () => {
  render(<Text role="alert">Enter {12} words</Text>);
  expect(listAnnouncements()).toEqual(selectOnIos(['Enter 12 words']));
});

test('an alert text is a live region for Android', () => {
  render(<Text role="alert">Wrong PIN</Text>);
  expect(screen.getByText('Wrong PIN')).toHaveProp('aria-live', 'polite');
});

test('an alert notice is announced on iOS', () => {
  render(<Notice role="alert" title="Offline" message="Try again" />);
  expect(listAnnouncements()).toEqual(selectOnIos(['Offline, Try again']));
});

test('an ordinary notice is not announced', () => {
  render(<Notice title="Offline" />);
  expect(listAnnouncements()).toEqual([]);
});

test('a status is announced on iOS when its title changes', () => {
  render(<StatusView isBusy title="Connecting" />);
  screen.rerender(<StatusView isBusy title="Connecting" />);
  screen.rerender(<StatusView isBusy title="Sending" />);
  expect(listAnnouncements()).toEqual(selectOnIos(['Connecting', 'Sending']));
});
