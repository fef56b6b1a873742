import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEventAsync, screen } from '@testing-library/react-native';

import { FAKE_PUSH_PERMISSION_KEY } from '@dev/fakes/fake-push-permission';
import type { Alert } from '@domain/alert/types';
import { buildAlert, NEW_GAME_CONTENT } from '@tests/support/alert-builders';
import { buildLiveSource } from '@tests/support/live-sources';
import { pressButton } from '@tests/support/press-button';
import { renderScreen, SESSION_USER_ID } from '@tests/support/render-screen';

import { AlertSettingsScreen } from './alert-settings-screen';
import { AlertsScreen } from './alerts-screen';
import * as alertApi from '../api';
import { AlertBell } from '../components/alert-bell';

jest.mock('../api');
const api = jest.mocked(alertApi);

function stubAlerts(alerts: Alert[]): void {
  const unreadAlerts = alerts.filter((alert) => !alert.read);
  api.watchAlerts.mockReturnValue(buildLiveSource(alerts));
  api.watchUnreadAlerts.mockImplementation((_userId, limit) => buildLiveSource(unreadAlerts.slice(0, limit)));
  api.fetchUnreadCount.mockResolvedValue(unreadAlerts.length);
}

beforeEach(() => {
  stubAlerts([]);
  api.watchAlertPrefs.mockReturnValue(buildLiveSource({ id: SESSION_USER_ID, new_comment: false }));
});

describe('Alerts', () => {
  it('opens the target of an unread alert and marks it as read', async () => {
    const alert = buildAlert();
    stubAlerts([buildAlert(NEW_GAME_CONTENT, { read: true }), alert]);
    const { onNavigate } = await renderScreen(<AlertsScreen />);

    await pressButton(/^New game.*Unread$/);

    expect(onNavigate).toHaveBeenCalledWith(
      expect.objectContaining({ name: 'Game', params: { gameId: alert.targetId } }),
    );
    expect(api.markAlertRead).toHaveBeenCalledWith(alert.id);
  });

  it('marks all alerts as read', async () => {
    stubAlerts([buildAlert()]);
    await renderScreen(<AlertsScreen />);

    await pressButton('Mark all read');

    expect(api.markAllAlertsRead).toHaveBeenCalledWith(SESSION_USER_ID);
  });

  it('links to the system settings when permission is denied', async () => {
    await AsyncStorage.setItem(FAKE_PUSH_PERMISSION_KEY, 'denied');
    const { services } = await renderScreen(<AlertsScreen />);

    await pressButton('Open settings');

    expect(services.openSystemSettings).toHaveBeenCalled();
  });

  it('requests permission when the user turns notifications on', async () => {
    const { services } = await renderScreen(<AlertsScreen />);

    await pressButton('Turn on notifications');

    expect(await screen.findByText('Notifications are on.')).toBeOnTheScreen();
    expect(await services.pushGateway.permissionState()).toBe('granted');
  });
});

it.each([2, 12])('shows %i unread alerts on the bell', async (unreadCount) => {
  stubAlerts(Array.from({ length: unreadCount }, () => buildAlert()));

  await renderScreen(<AlertBell />);

  expect(await screen.findByRole('button', { name: `Alerts · ${unreadCount} unread` })).toBeOnTheScreen();
});

// Testing Library's role queries do not recognise Android's switch, so toggles are found by label.
describe('Alert settings', () => {
  it.each([
    [false, 0],
    [true, 1],
  ])('with isOperator %s, shows %i toggles for submitted sheets', async (isOperator, expectedCount) => {
    await renderScreen(<AlertSettingsScreen />, { session: { isOperator } });

    expect(await screen.findByLabelText('New games')).toBeOnTheScreen();
    expect(screen.queryAllByLabelText('Submitted sheets')).toHaveLength(expectedCount);
  });

  it('saves a toggled type', async () => {
    await renderScreen(<AlertSettingsScreen />);

    await fireEventAsync(await screen.findByLabelText('Comments'), 'valueChange', true);

    expect(api.saveAlertPref).toHaveBeenCalledWith(SESSION_USER_ID, { type: 'new_comment', isEnabled: true });
  });
});
