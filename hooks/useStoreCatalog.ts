import {useQuery} from '@tanstack/react-query';
import {useCapabilities} from 'hooks/useCapabilities';
import {useRuntime} from 'hooks/useRuntime';
import type {Product} from 'services/billing';

export type StoreCatalog =
  | {status: 'loading'}
  | {status: 'failed'; reloadCatalog: () => void}
  | {status: 'disconnected'}
  | {status: 'ready'; products: [Product, ...Product[]]};

/** Products are on sale only when the device has a store and the server can verify its receipts. */
export function useStoreCatalog(): StoreCatalog {
  const {billing} = useRuntime().services;
  const products = useQuery({queryKey: ['products'], queryFn: () => billing.getProducts()});
  const capabilities = useCapabilities();
  const [firstProduct, ...otherProducts] = products.data ?? [];

  if (products.data?.length === 0 || capabilities.data?.hasStore === false) {
    return {status: 'disconnected'};
  }
  if (firstProduct && capabilities.data) {
    return {status: 'ready', products: [firstProduct, ...otherProducts]};
  }
  const failedQueries = [products, capabilities].filter(query => query.isLoadingError);
  if (failedQueries.length === 0) {
    return {status: 'loading'};
  }
  return {
    status: 'failed',
    reloadCatalog: () => failedQueries.forEach(query => void query.refetch()),
  };
}
