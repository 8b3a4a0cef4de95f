import { jest } from '@jest/globals';
import { getPathFromState } from '@react-navigation/native';
import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Dimensions, Linking, Platform } from 'react-native';
import { App } from '@/app/App';
import { createLinking } from '@/app/RootStack';
import { signedInRoutes } from '@/app/routes';
import { signedOutRoutes } from '@/features/auth';
import * as workspaceModule from '@/services/workspace';
import { changeServer, store } from '@/store';

const PHONE_WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };
const { config: linkConfig } = createLinking({ ...signedOutRoutes, ...signedInRoutes }, 'SignIn');
const linkListeners = new Set();
const openWorkspace = jest.spyOn(workspaceModule, 'openWorkspace');

configure({ asyncUtilTimeout: 20_000 });
// The sync engine polls the server and updates the screens at any time, not only within `act`.
globalThis.IS_REACT_ACT_ENVIRONMENT = false;

/** Mounts the whole app, signed out and pointed at the test server. */
export async function launchApp() {
  Dimensions.set({ window: PHONE_WINDOW, screen: PHONE_WINDOW });
  Linking.getInitialURL.mockResolvedValue(null);
  Linking.addEventListener.mockImplementation((_type, listener) => {
    linkListeners.add(listener);
    return { remove: () => linkListeners.delete(listener) };
  });
  render(<App />);
  await screen.findByText('Standbook');
  await act(async () => store.dispatch(changeServer(process.env.TEST_SERVER_URL)));
}

export function openLink(path) {
  return act(async () => linkListeners.forEach((listener) => listener({ url: `standbook://${path}` })));
}

export function openRoute(name, params) {
  return openLink(getPathFromState({ routes: [{ name, params }] }, linkConfig).slice(1));
}

/** Sends the event that native code sends for Android's back button or for an iOS swipe. */
export function goBackNatively() {
  return act(async () => {
    if (Platform.OS === 'android') return DeviceEventEmitter.emit('hardwareBackPress');
    const { props } = screen.UNSAFE_getAllByType('RNSScreen').at(-1);
    const handleSwipe = props.preventNativeDismiss ? props.onNativeDismissCancelled : props.onDismissed;
    handleSwipe({ nativeEvent: { dismissCount: 1 } });
  });
}

/** Resolves to the workspace once the sample event has been downloaded. */
export async function signInAsAdministrator() {
  await openRoute('SignIn');
  fireEvent.changeText(await screen.findByLabelText('Email'), process.env.TEST_EMAIL);
  fireEvent.changeText(screen.getByLabelText('Password'), process.env.TEST_PASSWORD);
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
  fireEvent.press(await screen.findByText(/C-20/));
  await screen.findByText('Jonas Müller');
  return openWorkspace.mock.results.at(-1).value;
}
