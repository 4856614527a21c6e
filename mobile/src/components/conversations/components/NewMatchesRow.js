import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { useStyles } from '../../../theme';
import AppPressable from '../../layout/AppPressable';
import AppText from '../../layout/AppText';
import Avatar from '../../layout/Avatar';
import SectionLabel from '../../layout/SectionLabel';

const AVATAR_SIZE = 72;

/** The matches without a message. It renders nothing when there are none. */
const NewMatchesRow = ({ matches, onPress, onEndReached }) => {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  if (matches.length === 0) return null;

  const renderMatch = ({ item: match }) => (
    <AppPressable
      aria-label={match.profile.name}
      onPress={() => onPress(match)}
      style={styles.match}
    >
      <Avatar
        url={match.profile.photos[0]?.thumbnailUrl}
        size={AVATAR_SIZE}
        ringColor="accentIcon"
      />
      <AppText variant="chip" isCentered numberOfLines={1} maxFontSizeMultiplier={1.4}>
        {match.profile.name}
      </AppText>
    </AppPressable>
  );

  return (
    <View style={styles.section}>
      <SectionLabel>{t('matches.newMatches')}</SectionLabel>
      <FlatList
        horizontal
        data={matches}
        renderItem={renderMatch}
        onEndReached={onEndReached}
        onEndReachedThreshold={0.5}
        showsHorizontalScrollIndicator={false}
        style={styles.list}
        contentContainerStyle={styles.listContent}
      />
    </View>
  );
};

export default NewMatchesRow;

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    section: { gap: spacing.sm },
    list: { marginHorizontal: -spacing.gutter },
    listContent: { gap: spacing.lg, paddingHorizontal: spacing.gutter },
    match: { width: AVATAR_SIZE, gap: spacing.xs },
  });
