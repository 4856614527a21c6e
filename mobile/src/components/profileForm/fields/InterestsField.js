import { useTranslation } from 'react-i18next';

import catalog from '../../../api/generated/catalog.json';
import { formatNumber } from '../../../i18n';
import AppText from '../../layout/AppText';
import FieldError from '../../layout/FieldError';
import ChipSelect from '../components/ChipSelect';
import FieldFrame from '../components/FieldFrame';
import useFormField from '../hooks/useFormField';
import { PROFILE_LIMITS } from '../utils/profileSchema';

const { minItems, maxItems } = PROFILE_LIMITS.interests;

const InterestsField = ({ control }) => {
  const { t, i18n } = useTranslation();
  const { value, onChange, error } = useFormField(control, 'interests', {
    min: minItems,
    max: maxItems,
  });

  const getLabel = (interest) => t(`catalog.interests.${interest}`);
  const { compare } = new Intl.Collator(i18n.language);
  const interests = [...catalog.interests].sort((first, second) =>
    compare(getLabel(first), getLabel(second)),
  );

  return (
    <FieldFrame
      label={t('profileForm.interests')}
      trailing={
        <AppText variant="smallStrong" color="accentText">
          {`${formatNumber(value.length)}/${formatNumber(maxItems)}`}
        </AppText>
      }
    >
      <FieldError message={error} />
      <ChipSelect
        options={interests}
        value={value}
        onChange={onChange}
        getLabel={getLabel}
        maxCount={maxItems}
        unselectedVariant="surface"
        unselectedIcon="add"
      />
    </FieldFrame>
  );
};

export default InterestsField;
