import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../layout/AppText';
import Button from '../../layout/Button';
import Card from '../../layout/Card';
import Icon from '../../layout/Icon';

/** The balance of Boosts or Priority Likes, with a button for each pack that has a price. */
const ConsumableCard = ({
  consumable: { kind, icon, packs },
  balance,
  prices,
  getPurchaseProps,
}) => {
  const { t } = useTranslation();
  const product = t(`store.packs.${kind}`);
  const offers = packs
    .filter(({ productId }) => prices.has(productId))
    .map((pack) => ({ ...pack, price: prices.get(pack.productId) }));

  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <Icon name={icon} size={28} color="premiumText" />
        <AppText role="heading" variant="button" isCentered>
          {product}
        </AppText>
        <AppText variant="caption" color="textMuted" isCentered style={styles.description}>
          {t(`store.packs.${kind}Description`)}
        </AppText>
        <AppText variant="smallStrong" isCentered>
          {t('store.balance', { balance })}
        </AppText>
      </View>
      {offers.map(({ productId, quantity, price }) => (
        <Button
          key={productId}
          isCompact
          variant="premiumTinted"
          label={t('store.packPrice', { quantity, price })}
          aria-label={t('store.buyPack', { product, quantity, price })}
          style={styles.button}
          {...getPurchaseProps(productId)}
        />
      ))}
    </Card>
  );
};

export default ConsumableCard;

const styles = StyleSheet.create({
  card: { flex: 1, gap: 6, padding: 12 },
  summary: { flexGrow: 1, alignItems: 'center', gap: 2, paddingVertical: 2 },
  description: { flexGrow: 1 },
  button: { paddingHorizontal: 8 },
});
