import { useEffect, useState } from 'react';

import { useServices } from '../../../context/ServicesContext';

/** `prices` maps a product id to its localized price. It is null while loading. */
const useProductPrices = () => {
  const { billing } = useServices();
  const [prices, setPrices] = useState(null);
  const isLoading = prices === null;

  useEffect(() => {
    if (!isLoading) return;
    billing
      .getProducts()
      // A store that fails and a store without products have the same "unavailable" state.
      .catch(() => [])
      .then((products) =>
        setPrices(
          new Map(products.map(({ productId, displayPrice }) => [productId, displayPrice])),
        ),
      );
  }, [billing, isLoading]);

  return { prices, reloadPrices: () => setPrices(null) };
};

export default useProductPrices;
