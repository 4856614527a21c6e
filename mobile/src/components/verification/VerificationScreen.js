import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useServices } from '../../context/ServicesContext';
import { selectIsAppActive } from '../../state/connectionSlice';
import EmptyState from '../layout/EmptyState';
import OnlineScreen from '../layout/OnlineScreen';
import SelfieScan from './components/SelfieScan';
import VerificationOverview from './components/VerificationOverview';

const VerificationScreen = () => {
  const { t } = useTranslation();
  const { openSettings, selfieCamera } = useServices();
  const isAppActive = useSelector(selectIsAppActive);
  const isFocused = useIsFocused();
  const [step, setStep] = useState('overview');

  // The member can grant the permission in the system's settings and then return.
  useEffect(() => {
    if (step !== 'denied' || !isAppActive) return;
    selfieCamera.hasPermission().then((isGranted) => isGranted && setStep('scan'));
  }, [isAppActive, selfieCamera, step]);

  const handleStart = async () => {
    setStep((await selfieCamera.requestPermission()) ? 'scan' : 'denied');
  };

  return (
    <OnlineScreen title={t('verification.title')} isPadded={false}>
      {step === 'overview' && <VerificationOverview onStart={handleStart} />}
      {step === 'scan' && isFocused && isAppActive && (
        <SelfieScan
          onCameraError={() => setStep('cameraError')}
          onSubmitted={() => setStep('overview')}
        />
      )}
      {step === 'denied' && (
        <EmptyState
          icon="camera"
          title={t('verification.deniedTitle')}
          message={t('verification.deniedMessage')}
          actionLabel={t('common.openSettings')}
          onAction={openSettings}
        />
      )}
      {step === 'cameraError' && (
        <EmptyState
          icon="videocam-off"
          title={t('verification.cameraErrorTitle')}
          message={t('verification.cameraErrorMessage')}
          actionLabel={t('verification.tryAgain')}
          onAction={handleStart}
        />
      )}
    </OnlineScreen>
  );
};

export default VerificationScreen;
