import type { ReactNode } from 'react';

import { useEditorState } from '../../../context/editorContext';
import { getAppearances } from '../../../model/wording/recordSummary';
import { formatViewSize } from '../../../model/queries/viewList';
import { RowSection } from '../InspectorRows';
import { RecordRow } from '../RecordRow';

interface AppearanceSectionProps {
  conceptId: string;
  children?: ReactNode;
}

/** The views that show an element or a relationship, each leading to it there. */
export function AppearanceSection({ conceptId, children }: AppearanceSectionProps) {
  const model = useEditorState((state) => state.model);
  const activeViewId = useEditorState((state) => state.activeViewId);
  return (
    <RowSection
      title="Appears in"
      items={getAppearances(model, conceptId)}
      emptyText="No view shows it."
      renderItem={({ id, viewId }) => (
        <RecordRow
          key={viewId}
          recordId={viewId}
          revealId={id}
          detail={viewId === activeViewId ? 'This view' : formatViewSize(model, viewId)}
        />
      )}
    >
      {children}
    </RowSection>
  );
}
