import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { BottomSheet } from './bottom-sheet';
import { NativeDateTimePicker } from './native-date-time-picker';
import { Text } from './text';

describe('BottomSheet', () => {
  it('closes when another screen opens', async () => {
    const Stack = createNativeStackNavigator();
    const navigationRef = createNavigationContainerRef();
    const onClose = jest.fn();
    await renderAsync(
      <NavigationContainer ref={navigationRef}>
        <Stack.Navigator>
          <Stack.Screen name="Settings">
            {() => (
              <BottomSheet title="Language" onClose={onClose}>
                {null}
              </BottomSheet>
            )}
          </Stack.Screen>
          <Stack.Screen name="Alerts">{() => null}</Stack.Screen>
        </Stack.Navigator>
      </NavigationContainer>,
    );

    await act(async () => navigationRef.navigate('Alerts'));

    expect(onClose).toHaveBeenCalledTimes(1);
  });
});

describe('Text', () => {
  it('has the line height of its variant', async () => {
    await renderAsync(<Text variant="numeral">12</Text>);

    expect(screen.getByText('12')).toHaveStyle({ lineHeight: 21 });
  });

  it('has no fixed line height with adjustsFontSizeToFit', async () => {
    await renderAsync(
      <Text variant="numeral" adjustsFontSizeToFit>
        12
      </Text>,
    );

    expect(screen.getByText('12')).not.toHaveStyle({ lineHeight: 21 });
  });
});

describe('NativeDateTimePicker on Android', () => {
  function buildPicker(onConfirm = jest.fn()) {
    return (
      <NativeDateTimePicker
        title="Date"
        mode="date"
        value="2027-01-09"
        onConfirm={onConfirm}
        onCancel={jest.fn()}
      />
    );
  }

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  afterEach(() => {
    jest.restoreAllMocks();
  });

  it('passes the same props to the dialog when its parent renders again', async () => {
    await renderAsync(buildPicker());
    const initialProps = screen.root.props;

    await screen.rerenderAsync(buildPicker());

    expect(screen.root.props).toEqual(initialProps);
  });

  it('confirms the Seoul date of the picked time', async () => {
    const onConfirm = jest.fn();
    await renderAsync(buildPicker(onConfirm));

    fireEvent(screen.root, 'valueChange', {}, new Date('2027-01-15T16:00:00Z'));

    expect(onConfirm).toHaveBeenCalledWith('2027-01-16');
  });
});
