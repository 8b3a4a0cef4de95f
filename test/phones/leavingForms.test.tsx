import { randomUUID } from 'node:crypto';
import { afterAll, afterEach, beforeAll, beforeEach, describe, expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { TAB_PATHS } from '@/app/tabs';
import * as filePicker from '@/services/files/pickFile';
import * as writeOutcome from '@/sync/writeOutcome';
import { goBackNatively, launchApp, openLink, openRoute, signInAsAdministrator } from './support/phone';
import { findSampleIds } from './support/screenCases';

let workspace;
let sampleIds;

async function typeInto(label, text) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

const pressButton = (name) => act(async () => void fireEvent.press(screen.getByRole('button', { name })));

beforeAll(async () => {
  await launchApp();
  workspace = await signInAsAdministrator();
  sampleIds = findSampleIds(workspace.engine.records);
});
afterAll(async () => {
  await act(() => workspace.signOut());
  screen.unmount();
});

describe('a form with a draft', () => {
  afterEach(() => openLink(TAB_PATHS.Conversations));

  test('can be continued after going back', async () => {
    await openRoute('NewConversation', { captureId: randomUUID(), personId: sampleIds.personId });
    await typeInto(/General note/, 'Wants a sample');

    await goBackNatively();
    await pressButton('Continue');

    expect(screen.getByLabelText(/General note/)).toHaveDisplayValue('Wants a sample');
  });

  test('deletes a file whose copy ends after going back', async () => {
    const mediaId = randomUUID();
    let finishCopy;
    jest
      .spyOn(filePicker, 'pickFile')
      .mockResolvedValueOnce({ uri: 'file:///picked.pdf', name: 'Picked.pdf', sizeBytes: 1 });
    jest
      .spyOn(workspace.mediaFiles, 'add')
      .mockImplementationOnce(() => new Promise((resolve) => (finishCopy = resolve)));
    jest.spyOn(workspace.mediaFiles, 'detectType').mockResolvedValueOnce('application/pdf');
    const removeFile = jest.spyOn(workspace.mediaFiles, 'remove');
    await openRoute('AdminCatalogFileForm', { eventId: sampleIds.eventId, catalogFileId: randomUUID(), mode: 'new' });
    await pressButton('Choose PDF');
    await waitFor(() => expect(finishCopy).toBeDefined());

    await goBackNatively();
    await act(async () => finishCopy(mediaId));

    await waitFor(() => expect(removeFile).toHaveBeenCalledWith(mediaId));
  });

  test('closes no other screen when its save ends after going back', async () => {
    const { personId } = sampleIds;
    let resolveOutcome;
    jest
      .spyOn(writeOutcome, 'waitForOutcome')
      .mockImplementationOnce(() => new Promise((resolve) => (resolveOutcome = resolve)));
    await openRoute('Person', { personId });
    await openRoute('EditPerson', { personId });
    await typeInto(/Job title/, 'Implantologist');
    await pressButton('Save');
    await waitFor(() => expect(resolveOutcome).toBeDefined());

    await goBackNatively();
    await act(async () => resolveOutcome({ kind: 'queued' }));

    expect(screen.getByText('j.mueller@praxisamdom.example')).toBeOnTheScreen();
  });
});

describe('the reason for a stage move', () => {
  beforeEach(async () => {
    await openRoute('Lead', { leadId: sampleIds.leadId });
    await pressButton('Mark lost');
    await typeInto(/Reason/, 'Chose a competitor');
    await act(async () => fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose'));
  });
  afterEach(() => openLink(TAB_PATHS.Conversations));

  test('is kept when the system closes its sheet', async () => {
    expect(screen.queryByLabelText(/Reason/)).toBeNull();
    await pressButton('Mark lost');

    expect(screen.getByLabelText(/Reason/)).toHaveDisplayValue('Chose a competitor');
  });

  test('can be continued from the list of leads', async () => {
    await openLink(TAB_PATHS.Leads);
    fireEvent.press(await screen.findByRole('button', { name: 'Continue' }));

    expect(await screen.findByLabelText(/Reason/)).toHaveDisplayValue('Chose a competitor');
  });
});

describe('a form without a draft', () => {
  afterEach(async () => {
    await goBackNatively();
    await pressButton('Discard');
  });

  test('asks before going back', async () => {
    await openRoute('ChangePassword');
    await typeInto('Current password', 'half typed');

    await goBackNatively();
    await pressButton('Cancel');

    expect(screen.getByLabelText('Current password')).toHaveDisplayValue('half typed');
  });
});
