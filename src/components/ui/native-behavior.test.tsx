import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, renderAsync, screen, userEvent } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { AccessibilityInfo, Animated, Platform } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { AppError } from '@/lib/errors';
import { showSuccessToast } from '@/lib/toast';

import { BottomSheet } from './bottom-sheet';
import { BottomSheetProvider } from './bottom-sheet-provider';
import { CrashScreen } from './crash-screen';
import { ErrorBanner } from './error-banner';
import { Field } from './field';
import { NativeDateTimePicker } from './native-date-time-picker';
import { SelectField } from './select-field';
import { Text } from './text';
import { ToastHost } from './toast-host';

jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(),
}));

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

  describe('with TalkBack', () => {
    function buildSheets(titles: string[]) {
      return (
        <BottomSheetProvider>
          <Text>Screen</Text>
          {titles.map((title) => (
            <BottomSheet key={title} title={title} onClose={jest.fn()}>
              {null}
            </BottomSheet>
          ))}
        </BottomSheetProvider>
      );
    }

    it('hides the screen under it', async () => {
      await renderAsync(buildSheets(['Language']));

      expect(screen.queryByText('Screen')).toBeNull();
    });

    it('restores the screen when it closes', async () => {
      await renderAsync(buildSheets(['Language']));

      await screen.rerenderAsync(buildSheets([]));

      expect(screen.getByText('Screen')).toBeOnTheScreen();
    });

    it('hides an earlier sheet under it', async () => {
      await renderAsync(buildSheets(['Lower', 'Upper']));

      // The library's mock has no portal, so both sheets render inside the hidden screen.
      const sheets = screen.getAllByLabelText(/Lower|Upper/, { includeHiddenElements: true });
      expect(sheets.map((sheet) => sheet.props.importantForAccessibility)).toEqual([
        'no-hide-descendants',
        'auto',
      ]);
    });
  });
});

describe('SelectField', () => {
  function TeamField() {
    const { control } = useForm({ defaultValues: { teamId: 'owls' } });
    const options = [
      { value: 'owls', label: 'Owls' },
      { value: 'bears', label: 'Bears' },
    ];
    return <SelectField control={control} name="teamId" label="Team" options={options} />;
  }

  it.each([
    ['VoiceOver', 'accessibilityTap'],
    ['TalkBack', 'accessibilityAction'],
  ])('lets %s select an option', async (_screenReader, eventName) => {
    await renderAsync(<TeamField />);

    fireEvent(screen.getByRole('button', { name: 'Team, Owls' }), eventName);
    await userEvent.press(screen.getByRole('radio', { name: 'Bears' }));

    expect(screen.getByRole('button', { name: 'Team, Bears' })).toBeOnTheScreen();
  });
});

it.each([
  [
    'a field error',
    <Field key="field" label="Rink" errorText="This is required.">
      {null}
    </Field>,
    'This is required.',
  ],
  [
    'a failed submission',
    <ErrorBanner key="banner" error={new AppError('The device is offline.', { reason: 'offline' })} />,
    'You are offline. This needs a connection.',
  ],
])('announces %s to VoiceOver', async (_description, element, expectedText) => {
  await renderAsync(element);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(expectedText);
});

it.each([
  [false, 220],
  [true, 0],
])('with reduced motion %s, animates a toast for %i ms', async (isMotionReduced, duration) => {
  jest.mocked(useReducedMotion).mockReturnValue(isMotionReduced);
  const startTiming = jest.spyOn(Animated, 'timing');
  await renderAsync(<ToastHost />);

  await act(async () => showSuccessToast('Saved'));

  expect(startTiming).toHaveBeenLastCalledWith(
    expect.anything(),
    expect.objectContaining({ toValue: 1, duration }),
  );
});

it('restarts the app from the crash screen', async () => {
  const resetErrorBoundary = jest.fn();
  await renderAsync(
    <CrashScreen error={new Error('Render failed.')} resetErrorBoundary={resetErrorBoundary} />,
  );

  await userEvent.press(screen.getByRole('button'));

  expect(resetErrorBoundary).toHaveBeenCalledTimes(1);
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
