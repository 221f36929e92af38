import { useEditor, useEditorState } from '../../context/editorContext';
import { useExecute } from '../../hooks/useExecute';
import { useFeedback } from '../../hooks/useFeedback';
import { useOperation } from '../../hooks/useOperation';
import { planDeletion } from '../../model/editing/deletion';
import { buildSpecializeCommands } from '../../model/editing/folderEditing';
import { getSpecialization, isSpecializationOf } from '../../model/folders/specializations';
import { MAX_NAME_LENGTH } from '../../model/limits';
import { sortByText } from '../../model/queries/sorting';
import type { Element, Relationship, Specialization } from '../../model/records';
import type { MenuItem } from '../../stores/app/feedbackStore';
import { Section } from '../ui/Section';
import { SelectField } from '../ui/SelectField';

/** Chooses among the specializations of the concept's type, and adds, renames or deletes one. */
export function SpecializationSection({ concept }: { concept: Element | Relationship }) {
  const editor = useEditor();
  const execute = useExecute();
  const runOperation = useOperation();
  const { requestText } = useFeedback();
  const current = useEditorState(({ model }) => getSpecialization(model, concept));

  function requestName(title: string, confirmLabel: string, initialValue: string) {
    return requestText({
      title,
      label: 'Specialization name',
      initialValue,
      confirmLabel,
      maxLength: MAX_NAME_LENGTH,
      blankError: 'Enter a name for the specialization.',
    });
  }

  async function addSpecialization(): Promise<void> {
    const name = await requestName('New specialization', 'Create', '');
    if (name !== undefined)
      execute(buildSpecializeCommands(editor.getState().model, concept, name));
  }

  async function renameSpecialization({ id, name: oldName }: Specialization): Promise<void> {
    const name = await requestName('Rename specialization', 'Rename', oldName);
    if (name !== undefined) execute([{ type: 'renameSpecialization', id, name }]);
  }

  function getChoiceItem(label: string, specializationId?: string): MenuItem {
    return {
      label,
      isChecked: specializationId === current?.id,
      onPress: () => execute([{ type: 'setSpecialization', ids: [concept.id], specializationId }]),
    };
  }

  function getEditItems(specialization: Specialization): MenuItem[] {
    const { id, name } = specialization;
    return [
      {
        label: `Rename “${name}”`,
        icon: 'pencil-outline',
        onPress: () => renameSpecialization(specialization),
      },
      {
        label: `Delete “${name}”`,
        detail: 'From the whole model',
        icon: 'trash-outline',
        isDestructive: true,
        onPress: () => runOperation((model, viewId) => planDeletion(model, viewId, [id])),
      },
    ];
  }

  function getItems(): MenuItem[] {
    const choices = [...editor.getState().model.specializations.values()].filter((other) =>
      isSpecializationOf(other, concept.type),
    );
    return [
      getChoiceItem('None'),
      ...sortByText(choices, ({ name }) => name).map(({ id, name }) => getChoiceItem(name, id)),
      {
        label: 'New specialization',
        icon: 'add-outline',
        hasDividerAbove: true,
        onPress: addSpecialization,
      },
      ...(current ? getEditItems(current) : []),
    ];
  }

  return (
    <Section title="Specialization">
      <SelectField
        label="Specialization"
        valueLabel={current?.name ?? 'None'}
        getItems={getItems}
      />
    </Section>
  );
}
