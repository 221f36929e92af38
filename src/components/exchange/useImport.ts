import { useImportStore } from './useImportStore';

/** Returns a function that opens the document picker. ImportHost shows what follows. */
export function useImport(): () => void {
  return useImportStore().getInitialState().pickAndImport;
}
