import { useServices, useStores } from '../../context/appContext';
import { createImportStore, type ImportStore } from '../../stores/importStore';

const storesByApp = new WeakMap<object, ImportStore>();

export function useImportStore(): ImportStore {
  const stores = useStores();
  const services = useServices();
  const store = storesByApp.get(stores) ?? createImportStore(services, stores);
  storesByApp.set(stores, store);
  return store;
}
