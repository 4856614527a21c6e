import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Icon from '../../layout/Icon';
import ListRow from '../../layout/ListRow';
import RowGroup from '../../layout/RowGroup';
import { STATUS_ICONS } from '../utils/statusIcons';

/** The Profile tab's link to Verification. A verified member has the badge instead. */
const VerificationRow = ({ status }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (status === 'verified') return null;

  return (
    <RowGroup>
      <ListRow
        leading={<Icon size={32} {...STATUS_ICONS[status]} />}
        title={t(`verification.${status}.title`)}
        titleVariant="button"
        subtitle={status !== 'pending' && t(`verification.${status}.summary`)}
        onPress={() => navigation.navigate('Verification')}
      />
    </RowGroup>
  );
};

export default VerificationRow;
