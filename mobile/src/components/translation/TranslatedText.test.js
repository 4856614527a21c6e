import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildTranslatedText } from '../../../testing/factories';
import { fakeServer } from '../../../testing/fakeServer';
import { fakeSocket } from '../../../testing/fakeSocket';
import { renderWithProviders } from '../../../testing/renderWithProviders';
import TranslatedText from './TranslatedText';

const SUBJECT = { subjectType: 'profile', subjectId: 'user-yuki' };
const DONE_TEXT = buildTranslatedText({ originalText: 'こんにちは', translatedText: 'Hello' });

const buildUntranslatedText = (status) => ({ ...DONE_TEXT, status, translatedText: null });
const renderText = (value) =>
  renderWithProviders(<TranslatedText value={value} subject={SUBJECT} />);
const emitResult = (text) =>
  act(async () => fakeSocket.emit('translation:ready', { translations: [text] }));

test('a translated text names its source language', async () => {
  await renderText(DONE_TEXT);

  expect(screen.getByText('Hello')).toBeOnTheScreen();
  expect(screen.getByText(/^Translated from Japanese/)).toBeOnTheScreen();
});

test('the tag toggles to the original', async () => {
  await renderText(DONE_TEXT);

  fireEvent.press(screen.getByText(/Show original/));

  expect(screen.getByText('こんにちは')).toBeOnTheScreen();
});

test('a pending text shows its original until the result arrives', async () => {
  await renderText(buildUntranslatedText('pending'));
  expect(screen.getByText('こんにちは')).toBeOnTheScreen();
  expect(screen.getByText('Translating…')).toBeOnTheScreen();

  await emitResult(DONE_TEXT);

  expect(screen.getByText('Hello')).toBeOnTheScreen();
});

test('a result for another target language is ignored', async () => {
  await renderText(buildUntranslatedText('pending'));

  await emitResult({ ...DONE_TEXT, targetLanguage: 'es', translatedText: 'Hola' });

  expect(screen.getByText('Translating…')).toBeOnTheScreen();
});

test('a late failure does not replace a finished translation', async () => {
  await renderText(buildUntranslatedText('pending'));

  await emitResult(DONE_TEXT);
  await emitResult(buildUntranslatedText('failed'));

  expect(screen.getByText('Hello')).toBeOnTheScreen();
});

test('a skipped text has no tag', async () => {
  await renderText(buildUntranslatedText('skipped'));

  expect(screen.queryByText(/translat/i)).not.toBeOnTheScreen();
});

test('the retry tag requests a translation through the subject', async () => {
  fakeServer.respond('POST /translations/retry', null);
  await renderText(buildUntranslatedText('failed'));

  await act(async () => fireEvent.press(screen.getByText('Not translated · Retry')));

  expect(screen.getByText('Translating…')).toBeOnTheScreen();
  expect(fakeServer.getRequests('POST /translations/retry')).toMatchObject([{ body: SUBJECT }]);
});

test('a refused retry restores the tag and states the cause', async () => {
  fakeServer.refuse('POST /translations/retry', 429, { code: 'rate_limited' });
  await renderText(buildUntranslatedText('failed'));

  fireEvent.press(screen.getByText('Not translated · Retry'));

  expect(await screen.findByText(/^Too many tries/)).toBeOnTheScreen();
  expect(screen.getByText('Not translated · Retry')).toBeOnTheScreen();
});

test('the direction of an Arabic original follows the text in the English interface', async () => {
  await renderText({ ...DONE_TEXT, originalText: 'مرحبا!', sourceLanguage: 'ar' });

  fireEvent.press(screen.getByText(/Show original/));

  expect(screen.getByText('مرحبا!')).toHaveStyle({ writingDirection: 'auto' });
});
