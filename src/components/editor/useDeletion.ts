import { useExecute } from '../../hooks/useExecute';

export function useDeletion() {
  const execute = useExecute();
  return {
    deleteFromModel: async (ids: readonly string[]) =>
      void execute([{ type: 'deleteRecords', ids }]),
    removeFromView: (ids: readonly string[]) => void execute([{ type: 'deleteRecords', ids }]),
  };
}
