import { useNavigation } from '@react-navigation/native';

import { useEditorState } from '../../../../context/editorContext';
import { useExecute } from '../../../../hooks/useExecute';
import { useFeedback } from '../../../../hooks/useFeedback';
import { MAX_CANVAS_NAME_LENGTH } from '../../../../model/limits';
import type { Action } from '../action';
import { useSaveCanvas } from '../useSaveCanvas';

export function useCanvasActions() {
  const navigation = useNavigation();
  const execute = useExecute();
  const { requestText, showToast, openUpgrade } = useFeedback();
  const saveCanvas = useSaveCanvas(useEditorState((state) => state.model.canvas.id));
  return {
    save: {
      title: 'Save',
      icon: 'save-outline',
      shortcut: { key: 's', hasCommand: true },
      isEnabled: ({ tier }) => tier === 'pro',
      isLocked: ({ tier }) => tier === 'free',
      async run() {
        if (await saveCanvas()) showToast({ tone: 'success', title: 'Canvas saved' });
      },
    },
    renameCanvas: {
      title: 'Rename canvas',
      icon: 'pencil-outline',
      isAvailable: ({ isReadOnly }) => !isReadOnly,
      async run({ model }) {
        const name = await requestText({
          title: 'Rename canvas',
          label: 'Name',
          initialValue: model.canvas.name,
          confirmLabel: 'Rename',
          maxLength: MAX_CANVAS_NAME_LENGTH,
          blankError: 'Enter a name for the canvas.',
        });
        if (name !== undefined && name !== model.canvas.name)
          execute([{ type: 'updateCanvas', fields: { name } }]);
      },
    },
    canvasDetails: {
      title: 'Canvas details',
      icon: 'albums-outline',
      run: ({ workspace }) => workspace.openPanel('canvas'),
    },
    viewDetails: {
      title: 'View details',
      icon: 'information-circle-outline',
      run({ setSelection, workspace }) {
        setSelection([]);
        workspace.openPanel('inspector');
      },
    },
    versions: {
      title: 'Versions',
      icon: 'time-outline',
      isLocked: ({ tier }) => tier === 'free',
      run: ({ model, tier }) =>
        tier === 'free'
          ? openUpgrade()
          : navigation.navigate('Versions', { canvasId: model.canvas.id }),
    },
    notationGuide: {
      title: 'Notation guide',
      icon: 'shapes-outline',
      run: () => navigation.navigate('NotationGuide'),
    },
  } satisfies Record<string, Action>;
}
