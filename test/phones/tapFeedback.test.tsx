import { afterEach, beforeEach, describe, expect, jest, test } from '@jest/globals';
import { ThemeProvider } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { ScreenFrame } from '@/components/layout';
import { Button, showToast, ToastHost, UNDO_DURATION_MS, useUndoToast } from '@/components/ui';
import { offerUndo } from '@/features/followUps/completionUndo';
import { SaveBar } from '@/features/shell';
import { lightTheme } from '@/theme';

const wrapper = ({ children }) => <ThemeProvider value={lightTheme}>{children}</ThemeProvider>;
const advanceTime = (durationMs) => act(() => jest.advanceTimersByTime(durationMs));
const getButton = (name) => screen.getByRole('button', { name });

beforeEach(() => void jest.useFakeTimers());
afterEach(() => {
  act(() => jest.runOnlyPendingTimers());
  screen.unmount();
});

describe('the button of a footer', () => {
  const buildFrame = (label, { screenKey, footerKey } = {}) => (
    <ScreenFrame key={screenKey} title="" footer={<Button label={label} onPress={jest.fn()} />} footerKey={footerKey} />
  );
  const touchFooter = (label) => fireEvent(screen.getByText(label).parent, 'startShouldSetResponderCapture');
  const showNextScreen = () => screen.rerender(buildFrame('Complete', { screenKey: 'next' }));

  beforeEach(() => {
    render(buildFrame('Save'), { wrapper });
    touchFooter('Save');
  });

  test('stays enabled during its own tap', () => {
    expect(getButton('Save')).toBeEnabled();
  });

  test('is disabled for the second tap of a double tap on the previous screen', () => {
    showNextScreen();
    advanceTime(300);
    expect(getButton('Complete')).toBeDisabled();
  });

  test('is disabled when the first tap replaced the action on the same screen', () => {
    screen.rerender(buildFrame('Reopen', { footerKey: 'completed' }));
    expect(getButton('Reopen')).toBeDisabled();
  });

  test('stays enabled if it is the Save of the next form', () => {
    const footer = <SaveBar saver={{ status: 'idle' }} onSave={jest.fn()} />;
    screen.rerender(<ScreenFrame key="next" title="" footer={footer} />);
    expect(getButton('Save')).toBeEnabled();
  });

  test('stays disabled while the taps continue', () => {
    advanceTime(300);
    touchFooter('Save');
    showNextScreen();
    advanceTime(300);
    expect(getButton('Complete')).toBeDisabled();
  });

  test('is enabled at once after a save that took half a second', () => {
    advanceTime(500);
    showNextScreen();
    expect(getButton('Complete')).toBeEnabled();
  });
});

describe('the toast of two completions that are a second apart', () => {
  const listHeldWrites = jest.fn();
  const engine = { listHeldWrites };
  const buildHeldWrite = (id, remainingMs) => ({ write: { id, command: 'completeFollowUp' }, remainingMs });

  function endFirstHold() {
    listHeldWrites.mockReturnValue([buildHeldWrite('second', 1000)]);
    advanceTime(1000);
  }

  beforeEach(() => {
    render(<ToastHost />, { wrapper });
    listHeldWrites.mockReturnValue([buildHeldWrite('first', UNDO_DURATION_MS)]);
    act(() => offerUndo(engine));
    advanceTime(1000);
    listHeldWrites.mockReturnValue([buildHeldWrite('first', 4000), buildHeldWrite('second', UNDO_DURATION_MS)]);
    act(() => offerUndo(engine));
    advanceTime(3000);
  });

  test('counts down when the first hold ends', () => {
    expect(getButton('Undo all')).toBeOnTheScreen();
    endFirstHold();
    expect(getButton('Undo')).toBeOnTheScreen();
  });

  test('does not replace a newer toast', () => {
    act(() => showToast({ tone: 'error', message: 'Not saved' }));
    endFirstHold();
    expect(screen.getByText('Not saved')).toBeOnTheScreen();
  });
});

test('the Undo of a change in a form disappears with the form', () => {
  function Form() {
    const showUndoToast = useUndoToast();
    return <Button label="Remove" onPress={() => showUndoToast('Removed', jest.fn())} />;
  }
  render([<ToastHost key="toasts" />, <Form key="form" />], { wrapper });
  fireEvent.press(getButton('Remove'));
  expect(getButton('Undo')).toBeOnTheScreen();

  screen.rerender([<ToastHost key="toasts" />]);

  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
});
