import { screen, waitFor } from '@testing-library/react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { fakeServer } from '../../../../testing/fakeServer';
import {
  answerDialog,
  enterText,
  pressButton,
  pressControl,
} from '../../../../testing/interactions';
import { renderWithProviders } from '../../../../testing/renderWithProviders';
import Button from '../../layout/Button';
import useSafetyActions from './useSafetyActions';

const NOTE_LABEL = 'Details (optional)';
const SUBJECT = { userId: 'user-yuki', name: 'Yuki', context: 'chat' };

/** Starts `actionName` for SUBJECT, and returns a mock that receives its result. */
const startAction = async (actionName) => {
  const handleResult = jest.fn();
  const Trigger = () => {
    const actions = useSafetyActions();
    return <Button label="Start" onPress={() => actions[actionName](SUBJECT).then(handleResult)} />;
  };
  await renderWithProviders(<Trigger />);
  await pressButton('Start');
  return handleResult;
};

const sendScamReport = async (note) => {
  await pressControl('radio', 'Scam');
  await enterText(NOTE_LABEL, note);
  await pressButton('Send report');
};

const setKeyboardVisible = (isVisible) =>
  useKeyboardState.mockImplementation((select) => select({ isVisible }));

beforeEach(() => setKeyboardVisible(false));

describe('reportMember', () => {
  beforeEach(() => fakeServer.respond('POST /reports'));

  test('sends the reason and the trimmed note, then confirms', async () => {
    const handleResult = await startAction('reportMember');

    await sendScamReport('  Asked for money\n');

    expect(await screen.findByText('Our team will review this.')).toBeOnTheScreen();
    expect(handleResult).toHaveBeenCalledWith(true);
    expect(fakeServer.getRequests('POST /reports')[0].body).toEqual({
      reportedId: 'user-yuki',
      context: 'chat',
      reason: 'scam',
      note: 'Asked for money',
    });
  });

  test.each([
    ['only whitespace', ' \n ', null],
    ['500 emoji', '🌷'.repeat(500), '🌷'.repeat(500)],
  ])('accepts a note of %s', async (_, note, expectedNote) => {
    await startAction('reportMember');

    await sendScamReport(note);

    await screen.findByText('Our team will review this.');
    expect(fakeServer.getRequests('POST /reports')[0].body.note).toBe(expectedNote);
  });

  test('refuses a note of 501 emoji', async () => {
    await startAction('reportMember');

    await sendScamReport('🌷'.repeat(501));

    expect(screen.getByText(/The character limit is 500/)).toBeOnTheScreen();
    expect(fakeServer.getRequests('POST /reports')).toEqual([]);
  });

  test('requires a reason', async () => {
    await startAction('reportMember');

    await pressButton('Send report');

    expect(await screen.findByText('Choose a reason.')).toBeOnTheScreen();
    expect(fakeServer.getRequests('POST /reports')).toEqual([]);
  });

  test('keeps the note when the server refuses the report', async () => {
    fakeServer.refuse('POST /reports', 429, { code: 'rate_limited' });
    await startAction('reportMember');

    await sendScamReport('Asked for money');

    expect(await screen.findByText(/Too many tries/)).toBeOnTheScreen();
    expect(screen.getByLabelText(NOTE_LABEL)).toHaveDisplayValue('Asked for money');
  });

  test('leaves only the chosen reason above the keyboard', async () => {
    await startAction('reportMember');
    await pressControl('radio', 'Scam');

    setKeyboardVisible(true);
    await enterText(NOTE_LABEL, 'Asked for money');

    expect(screen.getByRole('radio')).toHaveTextContent('Scam');
  });

  test('asks before discarding a typed note', async () => {
    const handleResult = await startAction('reportMember');
    await enterText(NOTE_LABEL, 'Asked for money');

    await pressButton('Close');
    expect(handleResult).not.toHaveBeenCalled();
    await answerDialog('Discard');

    expect(handleResult).toHaveBeenCalledWith(false);
  });
});

describe('blockMember', () => {
  test('blocks after confirmation', async () => {
    fakeServer.respond('POST /blocks');
    const handleResult = await startAction('blockMember');

    await answerDialog('Block');

    await waitFor(() => expect(handleResult).toHaveBeenCalledWith(true));
    expect(fakeServer.getRequests('POST /blocks')[0].body).toEqual({ blockedId: 'user-yuki' });
  });

  test('sends nothing when cancelled', async () => {
    const handleResult = await startAction('blockMember');

    await answerDialog('Cancel');

    expect(handleResult).toHaveBeenCalledWith(false);
    expect(fakeServer.getRequests('POST /blocks')).toEqual([]);
  });

  test('explains a block that did not reach the server', async () => {
    const handleResult = await startAction('blockMember');

    await answerDialog('Block');

    expect(await screen.findByText(/We can’t reach Same Moon/)).toBeOnTheScreen();
    expect(handleResult).toHaveBeenCalledWith(false);
  });
});
