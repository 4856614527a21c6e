/** Steps of sign-in and onboarding. `language` is the app language, English by default. */
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { getSignInCode } from './api';
import { expect, TEST_AGE } from './fixtures';
import { getControl } from './locators';

const PHOTO_DIRECTORY = path.resolve(__dirname, '../../backend/dev/demo_photos');

const DEFAULT_ANSWERS = {
  name: 'Pablo',
  gender: 'man',
  interestedIn: 'woman',
  photoPrefix: 'pablo-es-man',
  distanceText: 'Long calls on Sundays, and a train ticket every month.',
};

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
export const createStepAnswers = (page, options) => {
  const { language, name, gender, interestedIn, photoPrefix, distanceText } = {
    ...DEFAULT_ANSWERS,
    ...options,
  };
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
      const files = [1, 2].map((number) => readDemoPhoto(`${photoPrefix}-${number}.webp`));
      await uploadPhotos(page, files, language);
      const lastPhoto = getControl(page, 'button', 'profileForm.photoNumber', language, {
        number: 2,
      });
      await expect(lastPhoto).toBeEnabled();
    },
    interests: async () => {
      for (const interest of ['art', 'books', 'coffee']) {
        await chooseOption('checkbox', `interests.${interest}`);
      }
    },
    lookingFor: () => chooseOption('radio', 'lookingFor.relationship'),
    distance: async () => {
      await chooseOption('radio', 'distanceApproach.visit_often');
      await fillField('distanceText', distanceText);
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
