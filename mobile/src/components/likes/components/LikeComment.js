import { StyleSheet, View } from 'react-native';

import { useStyles } from '../../../theme';
import ScamWarning from '../../safety/components/ScamWarning';
import useSafetyActions from '../../safety/hooks/useSafetyActions';
import TranslatedText from '../../translation/TranslatedText';

/**
 * A like's translated comment as a speech bubble, with its scam warning.
 * @param {{like: import('../../../api/generated/schema').IncomingLike}} props
 */
const LikeComment = ({ like: { id, comment, profile, scamWarning }, onReported }) => {
  const styles = useStyles(createStyles);
  const { reportMember } = useSafetyActions();

  const handleReport = async () => {
    const { userId, name } = profile;
    if (await reportMember({ userId, name, context: 'profile' })) onReported?.();
  };

  return (
    <>
      <View style={styles.bubble}>
        <TranslatedText value={comment} subject={{ subjectType: 'like', subjectId: id }} />
      </View>
      {scamWarning && <ScamWarning onReport={handleReport} />}
    </>
  );
};

export default LikeComment;

const createStyles = ({ colors, radii, spacing }) =>
  StyleSheet.create({
    bubble: {
      paddingHorizontal: 14,
      paddingVertical: spacing.md,
      borderRadius: radii.bubble,
      borderTopStartRadius: radii.bubbleTail,
      backgroundColor: colors.inputBackground,
    },
  });
