import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useStyles } from '../../../theme';
import AppText from '../../layout/AppText';
import IconButton from '../../layout/IconButton';

const StepHeader = ({ stepIndex, stepCount, onBack }) => {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);

  return (
    <View style={styles.header}>
      <IconButton icon="chevron-back" label={t('common.back')} onPress={onBack} />
      <View style={styles.segments}>
        {Array.from({ length: stepCount }, (_, index) => (
          <View key={index} style={[styles.segment, index <= stepIndex && styles.activeSegment]} />
        ))}
      </View>
      <AppText variant="small" color="textMuted">
        {t('onboarding.progress', { step: stepIndex + 1, total: stepCount })}
      </AppText>
    </View>
  );
};

export default StepHeader;

const createStyles = ({ colors, radii, spacing }) =>
  StyleSheet.create({
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 14,
      paddingHorizontal: spacing.gutter,
      paddingTop: spacing.md,
      paddingBottom: spacing.sm,
    },
    segments: { flex: 1, flexDirection: 'row', gap: 3 },
    segment: { flex: 1, height: 5, borderRadius: radii.full, backgroundColor: colors.accentTint },
    activeSegment: { backgroundColor: colors.accent },
  });
