/** The native date and time pickers. All of the picker library's JavaScript runs. */
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import platform from '../../../phonePlatform';
import { androidDialogMock } from '../support/fakePhone';
import { advanceTime, expectText, pressControl, runAction } from '../support/interactions';
import { openEditForm } from '../support/openDetail';

let resolveDialog;

const getIosPicker = () => screen.UNSAFE_getByType('RNDateTimePicker');

const closeAndroidDialog = (result) => runAction(() => resolveDialog(result));

const { getPickerProps, selectDate, cancelPicker } = Platform.select({
  ios: {
    getPickerProps: () => ({ ...getIosPicker().props, value: getIosPicker().props.date }),
    async selectDate(date) {
      const event = { nativeEvent: { timestamp: date.getTime() } };
      await runAction(() => fireEvent(getIosPicker(), 'change', event));
      await pressControl('Done');
    },
    cancelPicker: () => runAction(() => fireEvent(getIosPicker(), 'requestClose')),
  },
  android: {
    getPickerProps: () => androidDialogMock.open.mock.lastCall[0],
    selectDate: (date) =>
      closeAndroidDialog({ action: 'dateSetAction', timestamp: date.getTime() }),
    cancelPicker: () => closeAndroidDialog({ action: 'dismissedAction' }),
  },
});

let getServerCopy;

beforeEach(async () => {
  androidDialogMock.open.mockImplementation(
    () =>
      new Promise((resolve) => {
        resolveDialog = resolve;
      }),
  );
  const timeWindow = { timeFrom: '08:00', timeTo: '12:00' };
  ({ getServerCopy } = await openEditForm(timeWindow, { appProps: { platform } }));
});

describe(`the date picker on ${Platform.OS}`, () => {
  beforeEach(() => pressControl(/^Last day/));

  it('opens on dateTo, with dateFrom as its minimum', () => {
    expect(getPickerProps()).toMatchObject({
      value: new Date(2027, 3, 1, 12).getTime(),
      minimumDate: new Date(2027, 2, 1, 12).getTime(),
    });
  });

  it.each([0, 23])('saves the local day of a selection at %i:30', async (hour) => {
    await selectDate(new Date(2027, 2, 28, hour, 30));
    await pressControl('Save');
    expect(getServerCopy().dateTo).toBe('2027-03-28');
  });

  it('keeps the value when cancelled', async () => {
    await cancelPicker();
    expectText('Thu 1 Apr 2027');
  });

  it('opens again after a cancellation', async () => {
    await cancelPicker();
    await pressControl(/^Last day/);
    await selectDate(new Date(2027, 3, 2));
    expectText('Fri 2 Apr 2027');
  });
});

describe(`the time picker on ${Platform.OS}`, () => {
  beforeEach(() => pressControl(/^End time/));

  it('steps by 15 minutes', () => {
    expect(getPickerProps().minuteInterval).toBe(15);
  });

  it('saves the selected time', async () => {
    await selectDate(new Date(2001, 0, 15, 17, 45));
    await pressControl('Save');
    expect(getServerCopy().timeTo).toBe('17:45');
  });
});

if (Platform.OS === 'android') {
  describe('the Android dialog', () => {
    it('is not reopened when the form rerenders', async () => {
      await pressControl(/^End time/);
      await advanceTime(30_000);
      expect(androidDialogMock.open).toHaveBeenCalledTimes(1);
    });

    it('opens again after a native error', async () => {
      androidDialogMock.open.mockRejectedValueOnce(new Error('E_NO_ACTIVITY'));
      await pressControl(/^End time/);
      await pressControl(/^End time/);
      expect(androidDialogMock.open).toHaveBeenCalledTimes(2);
    });
  });
}
