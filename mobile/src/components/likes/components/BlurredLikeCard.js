import { BlurTargetView, BlurView } from 'expo-blur';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useStyles } from '../../../theme';
import AppPressable from '../../layout/AppPressable';
import useIsCompactLayout from '../../layout/hooks/useIsCompactLayout';
import Icon from '../../layout/Icon';
import Photo from '../../layout/Photo';
import LikeChip from './LikeChip';

/**
 * The blur only smooths the preview, which has too few pixels to identify anyone.
 * @param {{like: import('../../../api/generated/schema').BlurredLike}} props
 */
const BlurredLikeCard = ({ like: { preview, priority }, onPress }) => {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const blurTargetRef = useRef(null);
  // On a small phone, the chip's label is wider than the card in many languages.
  const priorityMarker = useIsCompactLayout() ? (
    <View style={styles.starBadge}>
      <Icon name="star" size={16} color="onFill" />
    </View>
  ) : (
    <LikeChip isPriority />
  );

  return (
    <AppPressable
      aria-label={t('likes.hiddenLike')}
      accessibilityHint={priority ? t('feed.priorityLike') : undefined}
      onPress={onPress}
      style={styles.cell}
    >
      {priority && <View style={styles.priorityOutline} />}
      <View style={styles.card}>
        <BlurTargetView ref={blurTargetRef} style={StyleSheet.absoluteFill}>
          <Photo url={preview} style={StyleSheet.absoluteFill} />
        </BlurTargetView>
        <BlurView
          blurTarget={blurTargetRef}
          blurMethod="dimezisBlurViewSdk31Plus"
          intensity={55}
          style={StyleSheet.absoluteFill}
        />
        <View style={styles.content}>
          <View style={styles.chipArea}>{priority && priorityMarker}</View>
          <View style={[styles.line, styles.nameLine]} />
          <View style={[styles.line, styles.countryLine]} />
        </View>
      </View>
    </AppPressable>
  );
};

export default BlurredLikeCard;

const createStyles = ({ colors, radii }) =>
  StyleSheet.create({
    cell: { width: '50%', padding: 6 },
    priorityOutline: {
      position: 'absolute',
      inset: 3,
      borderRadius: 23,
      backgroundColor: colors.premiumText,
    },
    card: { width: '100%', aspectRatio: 0.86, borderRadius: 20, overflow: 'hidden' },
    content: { flex: 1, gap: 6, padding: 10 },
    chipArea: { flex: 1 },
    starBadge: {
      width: 30,
      height: 30,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.full,
      backgroundColor: colors.premium,
    },
    line: { borderRadius: radii.full, backgroundColor: colors.onFill },
    nameLine: { width: '60%', height: 12, opacity: 0.85 },
    countryLine: { width: '38%', height: 10, opacity: 0.6 },
  });
