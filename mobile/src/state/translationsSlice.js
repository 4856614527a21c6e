import { createSlice } from '@reduxjs/toolkit';

import { conversationsApi } from '../api/conversationsApi';
import { markSocketDisconnected } from './connectionSlice';

const MAX_RESULT_COUNT = 2000;

/** @param {import('../api/generated/schema').TranslatedText} text */
export const getTranslationKey = (text) => `${text.targetLanguage}:${text.sourceHash}`;

export const isTranslationFinal = ({ status }) => status === 'done' || status === 'skipped';

/**
 * The latest translation results from socket events. An event can arrive before the HTTP response
 * that holds the pending text, so the two are combined on read.
 */
export const translationsSlice = createSlice({
  name: 'translations',
  initialState: { resultsByKey: {} },
  reducers: {
    storeTranslations: ({ resultsByKey }, { payload: results }) => {
      for (const result of results) {
        const key = getTranslationKey(result);
        if (resultsByKey[key]?.status !== 'done') resultsByKey[key] = result;
      }
      const oldestKeys = Object.keys(resultsByKey).slice(0, -MAX_RESULT_COUNT);
      oldestKeys.forEach((key) => delete resultsByKey[key]);
    },
  },
  extraReducers: (builder) => {
    // Without events these results cannot advance, and they would mask the refetched status.
    builder.addCase(markSocketDisconnected, ({ resultsByKey }) => {
      for (const [key, result] of Object.entries(resultsByKey)) {
        if (result.status === 'pending') delete resultsByKey[key];
      }
    });
  },
  selectors: {
    selectLatestTranslation: ({ resultsByKey }, text) =>
      !text || isTranslationFinal(text) ? text : (resultsByKey[getTranslationKey(text)] ?? text),
  },
});

export const { storeTranslations } = translationsSlice.actions;
export const { selectLatestTranslation } = translationsSlice.selectors;

/** Marks a failed `text` as pending until its event arrives. Resolves to `{error}`. */
export const requestTranslationRetry = (text, subject) => async (dispatch) => {
  dispatch(storeTranslations([{ ...text, status: 'pending' }]));
  const { error } = await dispatch(
    conversationsApi.endpoints.retryTranslation.initiate(subject, { track: false }),
  );
  if (error) dispatch(storeTranslations([text]));
  return { error };
};
