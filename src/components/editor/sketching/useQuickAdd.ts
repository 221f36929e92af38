import { useEditor } from '../../../context/editorContext';
import type { Point, Size } from '../../../geometry/bounds';
import { useShowRejection } from '../../../hooks/useExecute';
import type { ItemEnds } from '../../../model/editing/connecting';
import { isNamedType, type NodeType } from '../../../model/editing/creation';
import { getLikelyTypes } from '../../../model/editing/likelyTypes';
import {
  planConnection,
  planConnectionCorrection,
  planNode,
  planNodeCorrection,
  type AdditionPlan,
} from '../../../model/editing/quickAdd';
import { ELEMENT_DEFINITIONS } from '../../../notation/elementTypes';
import type { RelationshipType } from '../../../notation/relationshipTypes';
import type { TypeRow } from '../../../stores/editor/typeRow';
import { useCanvasHandle } from '../canvasHandleContext';
import { useWorkspace } from '../workspace/workspaceContext';

/** Adds elements and relationships of the most likely type, and corrects them from the type row. */
export function useQuickAdd() {
  const editor = useEditor();
  const workspace = useWorkspace();
  const canvasHandle = useCanvasHandle();
  const showRejection = useShowRejection();
  const { startTextEdit, finishTextEdit } = workspace.getInitialState();

  /** Commits a name that is being typed, which every plan must start from. */
  function getCommittedState() {
    finishTextEdit();
    return { ...editor.getState(), typeRow: workspace.getState().typeRow };
  }

  function applyPlan(
    { commands, ...addition }: AdditionPlan,
    { likelyTypes, stepId }: Pick<TypeRow, 'likelyTypes' | 'stepId'>,
  ): boolean {
    const previousRow = workspace.getState().typeRow;
    const typeRow = { ...addition, likelyTypes };
    // The row is set first, because the inspector docks as soon as there is none.
    workspace.setState({ typeRow });
    const result = editor.getState().extendStep(stepId, commands);
    const rejection = result.rejections.find(Boolean);
    workspace.setState({
      typeRow: rejection ? previousRow : { ...typeRow, stepId: result.stepId },
    });
    if (rejection) showRejection(rejection);
    return !rejection;
  }

  /** Selects the added node, and opens its name field until it has a name of its own. */
  function focusAddedNode(): void {
    const { model, setSelection } = editor.getState();
    const { node, stepId } = workspace.getState().typeRow ?? {};
    if (!node) return;
    const element = model.elements.get(node.elementId);
    const needsName =
      !element ||
      (isNamedType(element.type) && element.name === ELEMENT_DEFINITIONS[element.type].label);
    if (needsName) startTextEdit(node.id, 'name', stepId);
    else setSelection([node.id]);
  }

  return {
    addElement(center: Point, { size, sourceId }: { size?: Size; sourceId?: string }): void {
      const { model, activeViewId: viewId, tier } = getCommittedState();
      const source = model.elements.get(model.nodes.get(sourceId)?.elementId);
      const likelyTypes = getLikelyTypes(model, viewId, tier, source?.type);
      const [type = 'BusinessActor'] = likelyTypes;
      const targetId = canvasHandle.current?.findContainerAt(center);
      const plan = planNode(model, type, { viewId, center, size, targetId }, sourceId);
      if (applyPlan(plan, { likelyTypes })) focusAddedNode();
    },

    addConnection(ends: ItemEnds): void {
      const { model, activeViewId, setSelection } = getCommittedState();
      setSelection([]);
      applyPlan(planConnection(model, activeViewId, ends), { likelyTypes: [] });
    },

    correctElement(type: NodeType): void {
      const { model, typeRow } = getCommittedState();
      if (typeRow && applyPlan(planNodeCorrection(model, typeRow, type), typeRow)) focusAddedNode();
    },

    /** Without `type`, the most usual one for `ends` applies. */
    correctConnection(ends: ItemEnds, type?: RelationshipType): void {
      const { model, activeViewId, typeRow } = getCommittedState();
      if (!typeRow) return;
      const plan = planConnectionCorrection(model, activeViewId, typeRow, ends, type);
      if (applyPlan(plan, typeRow)) focusAddedNode();
    },
  };
}
