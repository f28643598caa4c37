import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { PLAN_LABELS, STORE_MESSAGES, YEARLY_PRODUCT_ID } from '../constants/premium';
import { useServices } from '../contexts/ServicesContext';
import { useExclusiveAction } from './useExclusiveAction';

// The footer repeats the price, because a small phone shows Subscribe before the plans.
function describeRenewal(product) {
  const price = product ? `${product.displayPrice} ${PLAN_LABELS[product.id].period}. ` : '';
  return `${price}Renews until you cancel in your store account.`;
}

export function usePaywall() {
  const { entitlementService } = useServices();
  const productsQuery = useQuery({
    queryKey: ['products'],
    queryFn: entitlementService.getProducts,
  });
  const [preferredProductId, selectProduct] = useState(YEARLY_PRODUCT_ID);
  const [outcome, setOutcome] = useState(null);
  const [activeRequest, runExclusively] = useExclusiveAction();

  const products = productsQuery.data ?? [];
  const selectedProduct = products.find(({ id }) => id === preferredProductId) ?? products[0];

  const sendRequest = (name, request) =>
    runExclusively(name, async () => {
      setOutcome(null);
      setOutcome(await request());
    });

  function reloadProducts() {
    setOutcome(null);
    productsQuery.refetch();
  }

  return {
    productsStatus: productsQuery.status,
    products,
    selectedProduct,
    selectProduct,
    reloadProducts,
    renewalTerms: describeRenewal(selectedProduct),
    /** 'purchase', 'restore' or null. */
    activeRequest,
    message: STORE_MESSAGES[outcome ?? (productsQuery.isError ? 'unavailable' : null)],
    purchase: () => sendRequest('purchase', () => entitlementService.purchase(selectedProduct.id)),
    restore: () => sendRequest('restore', entitlementService.restore),
  };
}
