import { Image } from 'expo-image';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { getAuthorizationHeaders } from '../../api/client';
import { useServices } from '../../context/ServicesContext';
import { selectIsOffline } from '../../state/connectionSlice';
import { useStyles } from '../../theme';
import { resolvePhotoUrl } from '../../utils/photos';

// Faces are usually in the upper part of a portrait.
const CROP_POSITION = { top: '25%', left: '50%' };
const FADE_DURATION_MS = 180;

/**
 * A member's photo. Without `label` it is decorative. `requiresAuthorization` sends the session
 * token, for selfies and photos that are not approved, and keeps the image out of the disk cache.
 */
const Photo = ({ url, label, requiresAuthorization = false, style, ...imageProps }) => {
  const { apiUrl } = useServices();
  const styles = useStyles(createStyles);
  const [hasFailed, setHasFailed] = useState(false);
  // This is the image's key, so a photo that failed offline loads again on reconnect.
  const isAwaitingConnection = useSelector((state) => hasFailed && selectIsOffline(state));
  const { Authorization } = requiresAuthorization ? getAuthorizationHeaders() : {};
  // expo-image may download a source with headers again whenever the object changes.
  const source = useMemo(
    () =>
      url
        ? { uri: resolvePhotoUrl(url, apiUrl), headers: Authorization && { Authorization } }
        : null,
    [apiUrl, Authorization, url],
  );

  return (
    <Image
      key={isAwaitingConnection}
      source={source}
      accessible={Boolean(label)}
      accessibilityLabel={label ?? ''}
      cachePolicy={requiresAuthorization ? 'memory' : 'memory-disk'}
      contentFit="cover"
      contentPosition={CROP_POSITION}
      transition={FADE_DURATION_MS}
      onError={() => setHasFailed(true)}
      onLoad={() => setHasFailed(false)}
      draggable={false}
      style={[styles.photo, style]}
      {...imageProps}
    />
  );
};

export default Photo;

const createStyles = ({ colors }) =>
  StyleSheet.create({
    photo: { backgroundColor: colors.skeleton },
  });
