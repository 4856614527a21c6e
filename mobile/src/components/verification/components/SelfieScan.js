import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useServices } from '../../../context/ServicesContext';
import { getErrorMessage } from '../../../i18n/errorMessages';
import { useStyles } from '../../../theme';
import AppText from '../../layout/AppText';
import Banner from '../../layout/Banner';
import Button from '../../layout/Button';
import useAnnouncement from '../../layout/hooks/useAnnouncement';
import useSelfieScan from '../hooks/useSelfieScan';
import OvalGuide from './OvalGuide';

const FORWARD_PROMPT = { title: 'verification.faceStep', hint: 'verification.faceHint' };
const PROMPTS = {
  ready: FORWARD_PROMPT,
  forward: FORWARD_PROMPT,
  turning: { title: 'verification.turnStep', hint: 'verification.turnHint' },
  uploading: { title: 'verification.sending', hint: 'verification.sendingHint' },
};

const SelfieScan = ({ onCameraError, onSubmitted }) => {
  const { t } = useTranslation();
  const { selfieCamera } = useServices();
  const styles = useStyles(createStyles);
  const [isCameraReady, setIsCameraReady] = useState(false);
  const { cameraRef, phase, uploadError, startScan } = useSelfieScan({
    onCameraError,
    onSubmitted,
  });
  const title = t(PROMPTS[phase].title);
  useAnnouncement(title);

  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.container}>
      <View style={styles.viewport}>
        <selfieCamera.Preview
          ref={cameraRef}
          onReady={() => setIsCameraReady(true)}
          onError={onCameraError}
        />
        <OvalGuide isScanning={phase === 'turning' || phase === 'uploading'} />
      </View>
      {uploadError ? (
        <Banner tone="error" message={getErrorMessage(uploadError)} />
      ) : (
        <View style={styles.prompt}>
          <AppText role="heading" variant="title" isCentered>
            {title}
          </AppText>
          <AppText variant="small" color="textMuted" isCentered>
            {t(PROMPTS[phase].hint)}
          </AppText>
        </View>
      )}
      <Button
        label={t(phase === 'ready' ? 'verification.startScan' : 'verification.scanning')}
        icon="scan"
        disabled={!isCameraReady}
        isBusy={phase !== 'ready'}
        onPress={startScan}
      />
    </ScrollView>
  );
};

export default SelfieScan;

const createStyles = ({ colors, radii, spacing }) =>
  StyleSheet.create({
    container: {
      flexGrow: 1,
      gap: spacing.md,
      paddingHorizontal: spacing.gutter,
      paddingTop: spacing.xs,
      paddingBottom: spacing.lg,
    },
    viewport: {
      flex: 1,
      minHeight: 240,
      borderRadius: radii.card,
      overflow: 'hidden',
      backgroundColor: colors.nightSky,
    },
    // The height fits a two-line title, so that the oval does not move between prompts.
    prompt: { minHeight: 80, justifyContent: 'center', gap: spacing.xs },
  });
