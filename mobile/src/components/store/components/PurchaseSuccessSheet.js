import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { selectAllowance } from '../../../state/outbox';
import AppText from '../../layout/AppText';
import Button from '../../layout/Button';
import IconIllustration from '../../layout/IconIllustration';
import Sheet from '../../layout/Sheet';
import { CONSUMABLES, PLANS } from '../utils/products';
import BenefitList from './BenefitList';

/** Shows what a recorded purchase has granted. It is open while `productId` is set. */
const PurchaseSuccessSheet = ({ productId, onClose }) => {
  const { t } = useTranslation();
  const allowance = useSelector(selectAllowance);
  // The sheet keeps its content while it slides away.
  const [lastProductId, setLastProductId] = useState(productId);
  if (productId && productId !== lastProductId) setLastProductId(productId);
  if (!lastProductId) return null;

  const isPurchased = (product) => product.productId === lastProductId;
  const plan = PLANS.find(isPurchased);
  const consumable = CONSUMABLES.find(({ packs }) => packs.some(isPurchased));

  return (
    <Sheet
      isVisible={Boolean(productId)}
      title={
        plan
          ? t('store.planPurchased', { plan: t(`catalog.tiers.${plan.tier}`) })
          : t('store.packPurchased')
      }
      onClose={onClose}
      footer={<Button variant="premium" label={t('common.continue')} onPress={onClose} />}
    >
      <IconIllustration icon={consumable?.icon ?? 'sparkles'} tone="premium" size={140} />
      <View style={styles.summary}>
        {plan ? (
          <BenefitList benefits={plan.benefits} />
        ) : (
          <>
            <AppText variant="header">{t(`store.packs.${consumable.kind}`)}</AppText>
            <AppText color="textMuted">
              {t('store.balance', { balance: allowance[consumable.balanceField] })}
            </AppText>
          </>
        )}
      </View>
    </Sheet>
  );
};

export default PurchaseSuccessSheet;

const styles = StyleSheet.create({
  summary: { alignItems: 'center' },
});
