import { useExecute } from '../../../../hooks/useExecute';
import { useCanvasHandle } from '../../canvasHandleContext';
import { useConnecting } from '../../connecting/useConnecting';
import type { Action } from '../action';
import {
  getSelectedConnection,
  getSelectedRelationship,
  getSingleItemId,
  hasSingleItem,
} from './selectionQueries';

export function useConnectorActions() {
  const execute = useExecute();
  const canvasHandle = useCanvasHandle();
  const { changeRelationshipType, reverseRelationship } = useConnecting();
  return {
    connect: {
      title: 'Connect to…',
      icon: 'git-commit-outline',
      isEdit: true,
      isAvailable: hasSingleItem,
      run(state) {
        const itemId = getSingleItemId(state);
        if (itemId !== undefined) canvasHandle.current?.startConnecting(itemId);
      },
    },
    reverse: {
      title: 'Reverse',
      icon: 'swap-horizontal',
      isEdit: true,
      isAvailable: (state) => getSelectedRelationship(state) !== undefined,
      run(state) {
        const relationship = getSelectedRelationship(state);
        if (relationship) reverseRelationship(relationship);
      },
    },
    changeRelationshipType: {
      title: 'Change type',
      icon: 'shuffle-outline',
      isEdit: true,
      isAvailable: (state) => getSelectedRelationship(state) !== undefined,
      run(state) {
        const relationship = getSelectedRelationship(state);
        if (relationship) changeRelationshipType(relationship);
      },
    },
    removeJoints: {
      title: 'Delete joints',
      icon: 'remove-outline',
      isEdit: true,
      isAvailable: (state) => (getSelectedConnection(state)?.joints.length ?? 0) > 0,
      run(state) {
        const connection = getSelectedConnection(state);
        if (connection) execute([{ type: 'setJoints', connectionId: connection.id, joints: [] }]);
      },
    },
  } satisfies Record<string, Action>;
}
