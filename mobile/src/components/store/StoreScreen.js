import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Banner from '../layout/Banner';
import EmptyState from '../layout/EmptyState';
import Screen from '../layout/Screen';
import ScreenHeader from '../layout/ScreenHeader';
import SkeletonGroup from '../layout/SkeletonGroup';
import CurrentPlan from './components/CurrentPlan';
import OutcomeBanner, { hasOutcomeBanner } from './components/OutcomeBanner';
import ProductList from './components/ProductList';
import PurchaseSuccessSheet from './components/PurchaseSuccessSheet';
import ReasonBanner from './components/ReasonBanner';
import useProductPrices from './hooks/useProductPrices';
import usePurchases from './hooks/usePurchases';

/** The route's `reason` is what the member lacked: likes, priorityLikes, boosts or seeLikes. */
const StoreScreen = () => {
  const navigation = useNavigation();
  const reason = useRoute().params?.reason;
  const { t } = useTranslation();
  const { prices, reloadPrices } = useProductPrices();
  const {
    outcome,
    hasUnrecordedPurchase,
    getPurchaseProps,
    restoreProps,
    retryRecording,
    clearOutcome,
  } = usePurchases();

  const handleSuccessClose = () => {
    clearOutcome();
    // The member returns to the action that the Store interrupted.
    if (reason) navigation.goBack();
  };

  const renderFooter = () => {
    if (hasOutcomeBanner(outcome)) return <OutcomeBanner outcome={outcome} />;
    if (!hasUnrecordedPurchase) return null;
    return (
      <Banner
        icon="shield-checkmark"
        title={t('store.unrecordedTitle')}
        message={t('store.unrecordedMessage')}
        actionLabel={t('common.retry')}
        onAction={retryRecording}
      />
    );
  };

  const renderProducts = () => {
    if (!prices) return <SkeletonGroup rowCount={3} rowHeight={176} />;
    if (prices.size === 0) {
      return (
        <EmptyState
          icon="storefront"
          tone="premium"
          title={t('store.unavailableTitle')}
          message={t('store.unavailableMessage')}
          actionLabel={t('common.retry')}
          onAction={reloadPrices}
        />
      );
    }
    return (
      <ProductList
        prices={prices}
        reason={reason}
        getPurchaseProps={getPurchaseProps}
        restoreProps={restoreProps}
      />
    );
  };

  return (
    <>
      <Screen
        isScrollable
        header={<ScreenHeader title={t('store.title')} />}
        footer={renderFooter()}
        offlineMessage={t('common.offlineConnect')}
      >
        <ReasonBanner reason={reason} />
        <CurrentPlan />
        {renderProducts()}
      </Screen>
      <PurchaseSuccessSheet
        productId={outcome?.status === 'recorded' ? outcome.productId : null}
        onClose={handleSuccessClose}
      />
    </>
  );
};

export default StoreScreen;
