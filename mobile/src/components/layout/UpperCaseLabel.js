import { useTranslation } from 'react-i18next';

import AppText from './AppText';

/** `textTransform` ignores the app language's case rules, as for Turkish İ or Greek accents. */
const UpperCaseLabel = ({ children, color = 'textMuted', ...textProps }) => {
  const { i18n } = useTranslation();

  return (
    <AppText variant="label" color={color} {...textProps}>
      {children.toLocaleUpperCase(i18n.language)}
    </AppText>
  );
};

export default UpperCaseLabel;
