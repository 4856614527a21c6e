import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppPressable from '../components/layout/AppPressable';
import AppText from '../components/layout/AppText';
import CountBadge from '../components/layout/CountBadge';
import Icon from '../components/layout/Icon';
import { useStyles } from '../theme';

/** Reads `title`, `iconName` and `tabBarBadge` from the options of each tab. */
const TabBar = ({ state, descriptors, navigation, insets }) => {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);

  const handlePress = (route, isFocused) => {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!isFocused && !event.defaultPrevented) navigation.navigate(route.name);
  };

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const { title, iconName, tabBarBadge } = descriptors[route.key].options;
        const isFocused = index === state.index;
        const color = isFocused ? 'accentText' : 'textMuted';

        return (
          <AppPressable
            key={route.key}
            role="tab"
            aria-selected={isFocused}
            aria-label={
              tabBarBadge ? t('navigation.tabWithBadge', { tab: title, total: tabBarBadge }) : title
            }
            onPress={() => handlePress(route, isFocused)}
            style={styles.tab}
          >
            <View>
              <Icon name={isFocused ? iconName : `${iconName}-outline`} size={25} color={color} />
              <CountBadge count={tabBarBadge} style={styles.badge} />
            </View>
            <AppText
              variant="captionStrong"
              color={color}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.3}
              style={styles.label}
            >
              {title}
            </AppText>
          </AppPressable>
        );
      })}
    </View>
  );
};

export default TabBar;

const createStyles = ({ colors, radii, shadows }) =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      paddingHorizontal: 6,
      borderTopStartRadius: radii.card,
      borderTopEndRadius: radii.card,
      backgroundColor: colors.surface,
      ...shadows.bar,
    },
    tab: { flex: 1, alignItems: 'center', paddingTop: 9, paddingBottom: 6 },
    badge: { position: 'absolute', top: -4, start: 16 },
    label: { maxWidth: '100%', fontSize: 11 },
  });
