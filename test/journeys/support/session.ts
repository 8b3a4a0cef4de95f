import { combineSlices } from '@reduxjs/toolkit';
import { DEV_PASSWORD, DEV_USERS } from '@/dev/accounts';
import { adoptAccountLanguage, preferencesSlice } from '@/store/preferencesSlice';
import { selectStand, sessionSlice, startSession } from '@/store/sessionSlice';
import { eventId, standId } from '../../support/builders';

/** Returns the device state in the format of redux-persist, which serializes each slice separately. */
function serializeDeviceState(user) {
  const actions = [
    adoptAccountLanguage(user.language),
    startSession({ serverUrl: null, userId: user.id, email: user.email }),
    selectStand({ eventId, standId }),
  ];
  const state = actions.reduce(combineSlices(sessionSlice, preferencesSlice), undefined);
  return JSON.stringify({ session: JSON.stringify(state.session), preferences: JSON.stringify(state.preferences) });
}

/** Runs in the page, before the app. It leaves the storage alone once the app has started, as on a reload. */
function fillEmptyStorage({ origin, items }) {
  if (location.origin === origin && localStorage.length === 0) Object.assign(localStorage, items);
}

/** Signs in through the API, and gives the page what the app stores after signing in and choosing the first stand. */
export async function installSession(page, server, userName) {
  const { token, installationCode, user } = await server.anonymous.create('/auth/login', {
    email: DEV_USERS[userName].email,
    password: DEV_PASSWORD,
    device: { name: 'Linux' },
  });
  const items = {
    'session-token': token,
    [`installation-code.${server.url}`]: installationCode,
    'persist:device': serializeDeviceState(user),
  };
  await page.addInitScript(fillEmptyStorage, { origin: server.url, items });
}
