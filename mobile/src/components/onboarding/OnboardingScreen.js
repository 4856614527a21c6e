import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useDispatch } from 'react-redux';

import { useSaveProfileMutation } from '../../api/accountApi';
import { useConfirm } from '../../context/DialogContext';
import { useToast } from '../../context/ToastContext';
import { getErrorMessage } from '../../i18n/errorMessages';
import useAccount from '../../state/hooks/useAccount';
import { clearOnboardingDraft } from '../../state/onboardingSlice';
import { endSession } from '../../state/sessionThunks';
import { hasEnoughUsablePhotos } from '../../utils/photos';
import Button from '../layout/Button';
import FormHeading from '../layout/FormHeading';
import useAnnouncement from '../layout/hooks/useAnnouncement';
import useIsCompactLayout from '../layout/hooks/useIsCompactLayout';
import Screen from '../layout/Screen';
import { usePhotoUpload } from '../profileForm/hooks/usePhotoEditor';
import { applyServerErrors } from '../profileForm/utils/profileSchema';
import StepHeader from './components/StepHeader';
import useOnboardingForm from './hooks/useOnboardingForm';
import STEPS from './steps';

const OnboardingScreen = () => {
  const { t, i18n } = useTranslation();
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const showToast = useToast();
  const account = useAccount();
  const isCompact = useIsCompactLayout();
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);
  const [saveProfile, { isLoading: isSaving }] = useSaveProfileMutation();
  const [, { isLoading: isUploading }] = usePhotoUpload();
  const scrollViewRef = useRef(null);
  const { form, stepIndex, setStepIndex } = useOnboardingForm();
  const [invalidStep, setInvalidStep] = useState(null);
  const step = STEPS[stepIndex];
  const { isScrollable = true } = step;
  const isLastStep = stepIndex === STEPS.length - 1;
  const title = t(`onboarding.${step.key}Title`);
  useAnnouncement(title);

  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      if (stepIndex > 0) setStepIndex(stepIndex - 1);
      return stepIndex > 0;
    });
    return () => subscription.remove();
  }, [setStepIndex, stepIndex]);

  const openFirstInvalidStep = (invalidNames) =>
    setStepIndex(
      STEPS.findIndex(({ fieldNames }) => fieldNames.some((name) => invalidNames.includes(name))),
    );

  const submitProfile = async (values) => {
    const { error } = await saveProfile({ ...values, language: i18n.language });
    if (!error) {
      dispatch(clearOnboardingDraft());
      return;
    }
    const invalidNames = applyServerErrors(error, form.setError);
    if (invalidNames.length > 0) openFirstInvalidStep(invalidNames);
    else showToast(getErrorMessage(error), { tone: 'error' });
  };

  const handleContinue = async () => {
    if (isLastStep) {
      await form.handleSubmit(submitProfile, (errors) =>
        openFirstInvalidStep(Object.keys(errors)),
      )();
      return;
    }
    const isValid =
      step.key === 'photos'
        ? hasEnoughUsablePhotos(account)
        : await form.trigger(step.fieldNames, { shouldFocus: true });
    setInvalidStep(isValid ? null : step);
    if (isValid) setStepIndex(stepIndex + 1);
    else if (step.hasErrorAtTop) scrollViewRef.current.scrollTo({ y: 0 });
  };

  const handleBack = async () => {
    if (stepIndex > 0) {
      setStepIndex(stepIndex - 1);
      return;
    }
    const isConfirmed = await confirm({
      icon: 'log-out',
      title: t('onboarding.leaveTitle'),
      message: t('common.discardMessage'),
      confirmLabel: t('common.signOut'),
      isDestructive: true,
    });
    if (isConfirmed) dispatch(endSession());
  };

  // A heading that does not scroll must leave room for the step's list.
  const isSubtitleVisible = isScrollable || !isCompact;

  return (
    <Screen
      key={step.key}
      ref={scrollViewRef}
      isScrollable={isScrollable}
      hasInput
      offlineMessage={t('common.offlineConnect')}
      header={<StepHeader stepIndex={stepIndex} stepCount={STEPS.length} onBack={handleBack} />}
      footer={
        <Button
          label={isLastStep ? t('onboarding.finish') : t('common.continue')}
          isBusy={isSaving || isUploading}
          onPress={handleContinue}
        />
      }
      contentStyle={styles.screenContent}
    >
      {(isScrollable || !isKeyboardVisible) && (
        <FormHeading
          icon={step.icon}
          title={title}
          subtitle={isSubtitleVisible && t(`onboarding.${step.key}Subtitle`)}
        />
      )}
      <View style={isScrollable ? styles.stepContent : styles.fixedStepContent}>
        <step.Content
          control={form.control}
          onSubmit={handleContinue}
          hasFailedValidation={invalidStep === step}
        />
      </View>
    </Screen>
  );
};

export default OnboardingScreen;

const styles = StyleSheet.create({
  screenContent: { gap: 12, paddingTop: 4 },
  stepContent: { flexGrow: 1, gap: 18 },
  fixedStepContent: { flex: 1 },
});
