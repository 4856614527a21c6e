/** Steps of sign-in and onboarding. `language` is the app language, English by default. */
import { randomInt } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { callApi, getSignInCode } from './api';
import { getAppText } from './appText';
import { expect, test as base, TEST_AGE } from './fixtures';

const PHOTO_DIRECTORY = path.resolve(__dirname, '../../backend/dev/demo_photos');

/** Signs `phone` in through the API, and returns a member for `openApp`. */
export const createSession = async (phone) => {
  await callApi('POST /auth/phone/code', { phone });
  const code = await getSignInCode(phone);
  const { token } = await callApi('POST /auth/phone/verify', { phone, code });
  return { token, timeZone: 'Europe/Madrid' };
};

export const test = base.extend({
  /** `createPhone()` returns an unused Spanish number, whose account is deleted afterwards. */
  createPhone: async ({}, provide) => {
    const phones = [];
    await provide(() => {
      phones.push(`+3461${randomInt(1_000_000, 10_000_000)}`);
      return phones.at(-1);
    });
    for (const phone of phones) {
      const { token } = await createSession(phone);
      await callApi('DELETE /me', undefined, token);
    }
  },
});

export const getControl = (page, role, key, language) =>
  page.getByRole(role, { name: getAppText(key, language), exact: true });

export const readDemoPhoto = (fileName, name = fileName) => ({
  name,
  mimeType: 'image/webp',
  buffer: readFileSync(path.join(PHOTO_DIRECTORY, fileName)),
});

export const uploadPhotos = async (page, files, language) => {
  const fileChooser = page.waitForEvent('filechooser');
  await getControl(page, 'button', 'profileForm.addPhoto', language).first().click();
  await (await fileChooser).setFiles(files);
};

export const requestCode = async (page, phone, language) => {
  await getControl(page, 'button', 'auth.continueWithPhone', language).click();
  await getControl(page, 'textbox', 'auth.phoneNumber', language).fill(phone);
  await getControl(page, 'button', 'auth.sendCode', language).click();
  await expect(getControl(page, 'textbox', 'auth.code', language)).toBeVisible();
};

export const signInWithPhone = async (page, phone, language) => {
  await requestCode(page, phone, language);
  await getControl(page, 'textbox', 'auth.code', language).fill(await getSignInCode(phone));
};

/** Returns the function that answers each onboarding step, by step key and in order. */
export const createStepAnswers = (page, { language, name = 'Pablo', ...choices } = {}) => {
  const { gender = 'man', interestedIn = 'woman' } = choices;
  const fillField = (key, text) =>
    getControl(page, 'textbox', `profileForm.${key}`, language).fill(text);
  const chooseOption = (role, key) => getControl(page, role, `catalog.${key}`, language).click();

  return {
    language: null,
    name: () => fillField('name', name),
    birthDate: async () => {
      await fillField('day', '1');
      await fillField('month', '1');
      await fillField('year', String(new Date().getFullYear() - TEST_AGE));
    },
    gender: () => chooseOption('radio', `genders.${gender}`),
    interestedIn: () => chooseOption('checkbox', `genderGroups.${interestedIn}`),
    home: null,
    photos: async () => {
      const files = [1, 2].map((number) => readDemoPhoto(`pablo-es-man-${number}.webp`));
      await uploadPhotos(page, files, language);
      const label = getAppText('profileForm.photoNumber', language).replace('{{number}}', '2');
      await expect(page.getByRole('button', { name: label, exact: true })).toBeEnabled();
    },
    interests: async () => {
      for (const interest of ['art', 'books', 'coffee']) {
        await chooseOption('checkbox', `interests.${interest}`);
      }
    },
    lookingFor: () => chooseOption('radio', 'lookingFor.relationship'),
    distance: async () => {
      await chooseOption('radio', 'distanceApproach.visit_often');
      await fillField('distanceText', 'Long calls on Sundays, and a train ticket every month.');
    },
    preview: null,
  };
};

export const waitForStep = (page, stepKey, language) =>
  expect(getControl(page, 'heading', `onboarding.${stepKey}Title`, language)).toBeVisible();

/** Answers each step before `targetStepKey`. `options` are those of `createStepAnswers`. */
export const advanceToStep = async (page, targetStepKey, options = {}) => {
  for (const [stepKey, answerStep] of Object.entries(createStepAnswers(page, options))) {
    await waitForStep(page, stepKey, options.language);
    if (stepKey === targetStepKey) return;
    await answerStep?.();
    await getControl(page, 'button', 'common.continue', options.language).click();
  }
};

/** Ends on Preferences. */
export const completeOnboarding = async (page, options = {}) => {
  await advanceToStep(page, 'preview', options);
  await getControl(page, 'button', 'onboarding.finish', options.language).click();
  await expect(getControl(page, 'heading', 'preferences.title', options.language)).toBeVisible();
};
