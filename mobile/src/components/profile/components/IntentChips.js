import { useTranslation } from 'react-i18next';

import Chip from '../../layout/Chip';
import { OPTION_ICONS } from '../../profileForm/utils/optionIcons';
import ChipRow from './ChipRow';

/**
 * What the member is looking for, and how they would handle the distance.
 * @param {{profile: import('../../../api/generated/schema').PublicProfile}} props
 */
const IntentChips = ({ profile: { lookingFor, distanceApproach }, hasIcons = true }) => {
  const { t } = useTranslation();

  return (
    <ChipRow>
      <Chip
        variant="tinted"
        icon={hasIcons ? OPTION_ICONS[lookingFor] : undefined}
        label={t(`catalog.lookingFor.${lookingFor}`)}
      />
      <Chip
        variant="tinted"
        icon={hasIcons ? OPTION_ICONS[distanceApproach] : undefined}
        label={t(`catalog.distanceApproach.${distanceApproach}`)}
      />
    </ChipRow>
  );
};

export default IntentChips;
