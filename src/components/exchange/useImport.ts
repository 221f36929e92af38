import { useStores } from '../../context/appContext';

/** Returns a function that opens the document picker. ImportHost shows what follows. */
export function useImport(): () => void {
  return useStores().imports.getInitialState().pickAndImport;
}
