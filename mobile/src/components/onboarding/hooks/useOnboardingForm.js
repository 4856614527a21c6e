import { yupResolver } from '@hookform/resolvers/yup';
import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useDispatch, useStore } from 'react-redux';

import { selectAccount } from '../../../api/accountApi';
import catalog from '../../../api/generated/catalog.json';
import getDeviceCountry from '../../../i18n/getDeviceCountry';
import { saveOnboardingDraft, selectOnboardingDraft } from '../../../state/onboardingSlice';
import { getDeviceTimeZone } from '../../../utils/timeZones';
import { profileSchema } from '../../profileForm/utils/profileSchema';

const inferHomeCountry = (phone) => {
  const phoneCountry = phone && parsePhoneNumberFromString(phone)?.country;
  return catalog.countries.includes(phoneCountry) ? phoneCountry : (getDeviceCountry() ?? '');
};

const getInitialDraft = (state) =>
  selectOnboardingDraft(state) ?? {
    stepIndex: 0,
    values: {
      name: '',
      birthDate: '',
      gender: '',
      interestedIn: [],
      homeCountry: inferHomeCountry(selectAccount(state).phone),
      timeZone: getDeviceTimeZone(),
      interests: [],
      lookingFor: '',
      distanceApproach: '',
      distanceText: '',
    },
  };

/** The profile form and the current step. Both are persisted, and resume after a restart. */
const useOnboardingForm = () => {
  const dispatch = useDispatch();
  const store = useStore();
  const [initialDraft] = useState(() => getInitialDraft(store.getState()));
  const [stepIndex, setStepIndex] = useState(initialDraft.stepIndex);
  const form = useForm({
    defaultValues: initialDraft.values,
    resolver: yupResolver(profileSchema),
  });
  const { getFieldState, getValues, subscribe, trigger } = form;

  useEffect(() => {
    // The store freezes what it receives, and the form mutates its values.
    const saveDraft = () =>
      dispatch(saveOnboardingDraft({ stepIndex, values: structuredClone(getValues()) }));

    saveDraft();
    return subscribe({
      formState: { values: true },
      callback: ({ name }) => {
        saveDraft();
        // The form itself revalidates only after a submit, which happens on the last step.
        if (name && getFieldState(name).invalid) trigger(name);
      },
    });
  }, [dispatch, getFieldState, getValues, stepIndex, subscribe, trigger]);

  return { form, stepIndex, setStepIndex };
};

export default useOnboardingForm;
