import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useStyles } from '../../../theme';
import AppText from '../../layout/AppText';
import Button from '../../layout/Button';
import useIsCompactLayout from '../../layout/hooks/useIsCompactLayout';
import ListRow from '../../layout/ListRow';
import RowGroup from '../../layout/RowGroup';
import BadgedPortrait from './BadgedPortrait';

const STEP_ICONS = {
  faceStep: 'scan-outline',
  turnStep: 'sync-outline',
  compareStep: 'images-outline',
};

/** The button scrolls with the consent text, so that it is never pressed without it in view. */
const VerificationIntro = ({ onAgree }) => {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const isCompact = useIsCompactLayout();

  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.container}>
      <View style={styles.explanation}>
        <BadgedPortrait size={isCompact ? 104 : 212} status="verified" />
        <View style={styles.heading}>
          <AppText role="heading" variant="display" isCentered>
            {t('verification.none.title')}
          </AppText>
          <AppText color="textMuted" isCentered>
            {t('verification.none.summary')}
          </AppText>
        </View>
        <RowGroup>
          {Object.entries(STEP_ICONS).map(([step, icon]) => (
            <ListRow key={step} icon={icon} title={t(`verification.${step}`)} titleVariant="body" />
          ))}
        </RowGroup>
      </View>
      <AppText variant="caption" color="textMuted" isCentered>
        {t('verification.consent')}
      </AppText>
      <Button label={t('verification.agree')} onPress={onAgree} />
    </ScrollView>
  );
};

export default VerificationIntro;

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    container: {
      flexGrow: 1,
      gap: spacing.md,
      paddingHorizontal: spacing.gutter,
      paddingBottom: spacing.lg,
    },
    explanation: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg },
    heading: { gap: spacing.xs },
  });
