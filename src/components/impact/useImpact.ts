import { useMemo } from 'react';

import { traceImpact, type Impact } from '../../analysis/impact/traceImpact';
import type { Mark, Marks } from '../../canvas/marks';
import { useEditorState } from '../../context/editorContext';
import { isPanelShown } from '../../stores/editor/workspaceStore';
import { useWorkspaceState } from '../editor/workspace/workspaceContext';

/** The impact that its panel shows. Undefined while that is closed, or once the subject is deleted. */
export function useImpact(): Impact | undefined {
  const subjectId = useWorkspaceState((state) =>
    isPanelShown(state, 'impact') ? state.impactSubjectId : undefined,
  );
  const rule = useWorkspaceState((state) => state.impactRule);
  const model = useEditorState((state) => (subjectId === undefined ? undefined : state.model));
  return useMemo(
    () =>
      subjectId !== undefined && model?.elements.has(subjectId)
        ? traceImpact(model, subjectId, rule)
        : undefined,
    [model, subjectId, rule],
  );
}

function getImpactTone({ rule }: Impact) {
  return rule.direction === 'affects' ? 'error' : 'selectionStroke';
}

function buildImpactMarks(impact: Impact): Marks {
  const tone = getImpactTone(impact);
  const byId = new Map<string, Mark>();
  for (const { id, sourceId, targetId } of impact.links.flatMap((link) => link.relationships)) {
    for (const recordId of [id, sourceId, targetId]) byId.set(recordId, { tone });
  }
  for (const { elementId, depth } of impact.entries.values())
    byId.set(elementId, { tone, badge: String(depth) });
  byId.set(impact.subjectId, { tone, outline: 'solid' });
  return { byId, isRestDimmed: true };
}

export function useImpactMarks(): Marks | undefined {
  const impact = useImpact();
  return useMemo(() => impact && buildImpactMarks(impact), [impact]);
}
