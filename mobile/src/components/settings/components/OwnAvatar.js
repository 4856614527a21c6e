import { StyleSheet } from 'react-native';

import useAccount from '../../../state/hooks/useAccount';
import { useStyles } from '../../../theme';
import { listUsablePhotos } from '../../../utils/photos';
import Avatar from '../../layout/Avatar';

/** The member's main photo, which can still be awaiting approval. */
const OwnAvatar = ({ size }) => {
  const styles = useStyles(createStyles);
  const [photo] = listUsablePhotos(useAccount());

  return (
    <Avatar
      url={photo?.thumbnailUrl}
      requiresAuthorization={photo?.moderation === 'pending'}
      size={size}
      ringColor="surface"
      style={styles.avatar}
    />
  );
};

export default OwnAvatar;

const createStyles = ({ colors, shadows }) =>
  StyleSheet.create({
    avatar: { backgroundColor: colors.surface, ...shadows.iconButton },
  });
