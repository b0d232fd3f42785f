/** Android's back button and iOS's swipe from the left edge. */
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { fakePhone } from '../support/fakePhone';
import { expectText, pressControl, runAction } from '../support/interactions';
import { openEditForm } from '../support/openDetail';
import { renderApp } from '../support/renderApp';

/** Emits the event that react-native-screens sends when the swipe gesture completes. */
function swipeBack() {
  const topScreen = screen.UNSAFE_getAllByType('RNSScreen').at(-1);
  const eventName = topScreen.props.preventNativeDismiss ? 'nativeDismissCancelled' : 'dismissed';
  fireEvent(topScreen, eventName, { nativeEvent: { dismissCount: 1 } });
}

const navigateBack = () =>
  runAction(Platform.select({ ios: swipeBack, android: fakePhone.pressBackButton }));

describe(`system back on ${Platform.OS}`, () => {
  it('returns to the previous onboarding panel', async () => {
    await renderApp({ isFreshInstall: true });
    await pressControl('Continue');
    await navigateBack();
    expectText('Know when a slot opens');
  });

  it('returns to the previous step of the form', async () => {
    await renderApp();
    await pressControl('New monitor');
    await pressControl(/^IND/);
    await pressControl(/^Biometrics/);
    await navigateBack();
    expectText('What do you need?');
  });

  it('closes an unchanged form', async () => {
    await openEditForm();
    await navigateBack();
    expectText('I booked it');
  });

  it('asks for confirmation before closing a changed form', async () => {
    await openEditForm();
    await pressControl('2 weeks', 'radio');
    await navigateBack();
    expectText('Leave without saving?');
  });
});
