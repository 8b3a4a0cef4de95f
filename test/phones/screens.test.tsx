import { afterAll, afterEach, beforeAll, describe, expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { signedInRoutes } from '@/app/routes';
import { TAB_PATHS } from '@/app/tabs';
import { signedOutRoutes } from '@/features/auth';
import { createCodeChallenge } from '@/services/codeVerifier';
import { goBackNatively, launchApp, openLink, openRoute, signInAsAdministrator } from './support/phone';
import { findSampleIds, SIGNED_IN_CASES, SIGNED_OUT_CASES, TAB_CASES } from './support/screenCases';

const consoleError = jest.spyOn(console, 'error');

function findContent({ text, value, label }) {
  if (text) return screen.findAllByText(text);
  return value ? screen.findAllByDisplayValue(value) : screen.findAllByLabelText(label);
}

beforeAll(launchApp);
afterAll(() => screen.unmount());
afterEach(() => expect(consoleError.mock.calls.splice(0)).toEqual([]));

test.each([
  ['signed-out route', SIGNED_OUT_CASES, signedOutRoutes],
  ['tab', TAB_CASES, TAB_PATHS],
  ['signed-in route', SIGNED_IN_CASES, signedInRoutes],
])('every %s has a case', (_kind, cases, routes) => {
  expect(Object.keys(cases).sort()).toEqual(Object.keys(routes).sort());
});

describe('signed out', () => {
  beforeAll(() => createCodeChallenge(process.env.TEST_SERVER_URL));

  test.each(Object.entries(SIGNED_OUT_CASES))('%s shows its content', async (name, screenCase) => {
    await openRoute(name, screenCase.getParams?.());
    expect(await findContent(screenCase)).not.toHaveLength(0);
  });
});

describe('signed in', () => {
  let workspace;
  let sampleIds;

  beforeAll(async () => {
    workspace = await signInAsAdministrator();
    sampleIds = findSampleIds(workspace.engine.records);
  });
  afterAll(() => act(() => workspace.signOut()));

  describe('tabs', () => {
    afterEach(() => openLink(TAB_PATHS.Conversations));

    test.each(Object.entries(TAB_CASES))('%s shows its content', async (name, screenCase) => {
      await openLink(TAB_PATHS[name]);
      if (screenCase.filter) fireEvent.press(screen.getByText(screenCase.filter));
      expect(await findContent(screenCase)).not.toHaveLength(0);
    });
  });

  describe('screens above the tabs', () => {
    afterEach(goBackNatively);

    test.each(Object.entries(SIGNED_IN_CASES))('%s shows its content', async (name, screenCase) => {
      await openRoute(name, screenCase.getParams?.(sampleIds));
      expect(await findContent(screenCase)).not.toHaveLength(0);
    });
  });
});
