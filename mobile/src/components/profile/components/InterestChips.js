import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { formatNumber } from '../../../i18n';
import useAccount from '../../../state/hooks/useAccount';
import { isolateLeftToRight } from '../../../utils/text';
import Chip from '../../layout/Chip';
import ChipRow from './ChipRow';

const MAX_SINGLE_LINE_COUNT = 3;

/** Interests, with the shared ones first and checked. `isSingleLine` shows the overflow as "+2". */
const InterestChips = ({ interests, isSingleLine = false }) => {
  const { t, i18n } = useTranslation();
  // The profile is null while onboarding previews the member's own card.
  const ownInterests = useAccount().profile?.interests ?? [];
  const { width, fontScale } = useWindowDimensions();
  const layoutKey = [width, fontScale, i18n.language].join();
  const [fittingCounts, setFittingCounts] = useState({});
  const fittingCount = fittingCounts[layoutKey] ?? MAX_SINGLE_LINE_COUNT;

  const isShared = (interest) => ownInterests.includes(interest);
  const sortedInterests = [...interests].sort(
    (first, second) => isShared(second) - isShared(first),
  );
  const visibleInterests = isSingleLine ? sortedInterests.slice(0, fittingCount) : sortedInterests;
  const hiddenCount = interests.length - visibleInterests.length;

  const handleChipLayout = ({ nativeEvent: { layout } }) => {
    const hasWrapped = layout.y > layout.height / 2;
    if (isSingleLine && hasWrapped && fittingCount > 1) {
      setFittingCounts({ [layoutKey]: fittingCount - 1 });
    }
  };

  return (
    <ChipRow key={`${layoutKey},${fittingCount}`}>
      {visibleInterests.map((interest) => (
        <Chip
          key={interest}
          variant={isShared(interest) ? 'tinted' : 'neutral'}
          icon={isShared(interest) ? 'checkmark' : undefined}
          label={t(`catalog.interests.${interest}`)}
          onLayout={handleChipLayout}
        />
      ))}
      {hiddenCount > 0 && (
        <Chip
          label={isolateLeftToRight(`+${formatNumber(hiddenCount)}`)}
          onLayout={handleChipLayout}
        />
      )}
    </ChipRow>
  );
};

export default InterestChips;
