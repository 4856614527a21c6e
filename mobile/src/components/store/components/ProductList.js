import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import useAccount from '../../../state/hooks/useAccount';
import { selectAllowance } from '../../../state/outbox';
import AppText from '../../layout/AppText';
import Button from '../../layout/Button';
import LegalLinks from '../../layout/LegalLinks';
import { CONSUMABLES, PLANS } from '../utils/products';
import ConsumableCard from './ConsumableCard';
import PlanCard from './PlanCard';

/** Plans, packs, Restore and the terms. The packs come first when `reason` names one of them. */
const ProductList = ({ prices, reason, getPurchaseProps, restoreProps }) => {
  const { t } = useTranslation();
  const { tier } = useAccount();
  const allowance = useSelector(selectAllowance);
  const arePacksFirst = CONSUMABLES.some(({ kind }) => kind === reason);

  const packs = (
    <View style={styles.packs}>
      {CONSUMABLES.map((consumable) => (
        <ConsumableCard
          key={consumable.kind}
          consumable={consumable}
          balance={allowance[consumable.balanceField]}
          prices={prices}
          getPurchaseProps={getPurchaseProps}
        />
      ))}
    </View>
  );

  return (
    <>
      {arePacksFirst && packs}
      {PLANS.filter(({ productId }) => prices.has(productId)).map((plan) => (
        <PlanCard
          key={plan.tier}
          plan={plan}
          price={prices.get(plan.productId)}
          currentTier={tier}
          purchaseProps={getPurchaseProps(plan.productId)}
        />
      ))}
      {!arePacksFirst && packs}
      <View>
        <Button variant="text" label={t('store.restore')} {...restoreProps} />
        <AppText variant="caption" color="textMuted" isCentered>
          {t('store.renewalTerms')}
        </AppText>
        <LegalLinks />
      </View>
    </>
  );
};

export default ProductList;

const styles = StyleSheet.create({
  packs: { flexDirection: 'row', gap: 12 },
});
