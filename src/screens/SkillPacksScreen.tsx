import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import type { SkillPackContent } from '../agents/skillPack';
import { copySkillPack } from '../agents/skillPackDraft';
import { SkillPackDetailPage } from '../components/skillPacks/SkillPackDetailPage';
import {
  SkillPackEditorPage,
  type EditorOrigin,
} from '../components/skillPacks/SkillPackEditorPage';
import { SkillPackListPage } from '../components/skillPacks/SkillPackListPage';
import { useStores } from '../context/appContext';

export function SkillPacksScreen() {
  const { packs, loadPacks } = useStore(useStores().skillPacks);
  const [openPackId, setOpenPackId] = useState<string>();
  const [editing, setEditing] = useState<{ content: SkillPackContent; origin: EditorOrigin }>();
  const openPack = packs.find(({ id }) => id === openPackId);

  useEffect(() => void loadPacks(), [loadPacks]);

  if (editing) {
    return (
      <SkillPackEditorPage
        origin={editing.origin}
        initialContent={editing.content}
        packId={editing.origin === 'existing' ? openPackId : undefined}
        onCancel={() => setEditing(undefined)}
        onSaved={(packId) => {
          setOpenPackId(packId);
          setEditing(undefined);
        }}
      />
    );
  }
  if (openPack) {
    return (
      <SkillPackDetailPage
        pack={openPack}
        onEdit={() => setEditing({ content: openPack, origin: 'existing' })}
        onDuplicate={() => setEditing({ content: copySkillPack(openPack, packs), origin: 'new' })}
        onBack={() => setOpenPackId(undefined)}
      />
    );
  }
  return (
    <SkillPackListPage
      onOpen={setOpenPackId}
      onCreate={(content, origin) => setEditing({ content, origin })}
    />
  );
}
