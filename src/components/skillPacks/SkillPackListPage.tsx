import { useState } from 'react';
import { useStore } from 'zustand';

import { logError } from '../../logging/log';
import type { SkillPackContent } from '../../agents/skillPack';
import { BLANK_SKILL_PACK, findEqualPack, nameImportedPack } from '../../agents/skillPackDraft';
import { readSkillPackFile } from '../../agents/skillPackFile';
import { useServices, useStores } from '../../context/appContext';
import { useFeedback } from '../../hooks/useFeedback';
import { useSizeClass } from '../../hooks/useSizeClass';
import { useTier } from '../../hooks/useTier';
import { Page } from '../shell/Page';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { Section } from '../ui/Section';
import { SkillPackGrid } from './SkillPackGrid';
import { useProAction } from './useProAction';

interface SkillPackListPageProps {
  onOpen(packId: string): void;
  /** Opens the editor on a pack that is not saved yet. */
  onCreate(content: SkillPackContent, origin: 'new' | 'imported'): void;
}

export function SkillPackListPage({ onOpen, onCreate }: SkillPackListPageProps) {
  const { files } = useServices();
  const { status, packs, loadPacks } = useStore(useStores().skillPacks);
  const { openUpgrade, showToast } = useFeedback();
  const requirePro = useProAction();
  const isFreeTier = useTier() === 'free';
  const isWide = useSizeClass() === 'wide';
  const [refusal, setRefusal] = useState<{ title: string; detail: string }>();
  const ownPacks = packs.filter(({ bundled }) => !bundled);

  const createPack = requirePro(() => onCreate(BLANK_SKILL_PACK, 'new'));
  const importPack = requirePro(async () => {
    const file = await files.pickFile().catch((error: unknown) => {
      logError('Picking a skill pack file failed', error);
      setRefusal({ title: "Couldn't open that file", detail: 'Choose it again.' });
    });
    if (!file) return;
    const result = await readSkillPackFile(file);
    file.deleteCopy?.();
    if (!result.isOk)
      return setRefusal({
        title: `“${file.name}” isn't a valid skill pack`,
        detail: result.reason,
      });

    const equalPack = findEqualPack(result.content, packs);
    if (!equalPack) return onCreate(nameImportedPack(result.content, packs), 'imported');
    onOpen(equalPack.id);
    showToast({ tone: 'info', title: 'You already have this pack', detail: equalPack.name });
  });

  const actions = isWide ? (
    <>
      <Button
        label="Import"
        aria-label="Import skill pack"
        icon="download-outline"
        onPress={importPack}
      />
      <Button variant="primary" label="New skill pack" icon="add" onPress={createPack} />
    </>
  ) : (
    <>
      <IconButton label="Import skill pack" icon="download-outline" onPress={importPack} />
      <IconButton label="New skill pack" icon="add" isActive onPress={createPack} />
    </>
  );

  return (
    <Page
      name="SkillPacks"
      title="Skill packs"
      subtitle="The agents that you can choose in the AI chat."
      actions={actions}
    >
      {isFreeTier && (
        <Notice
          tone="info"
          icon="lock-closed-outline"
          title="Skill packs are part of Pro"
          detail="You can read them here. Using them and writing your own needs Pro."
          action={{ label: 'See Pro', onPress: openUpgrade }}
        />
      )}
      {refusal && (
        <Notice
          tone="error"
          {...refusal}
          action={{ label: 'Dismiss', onPress: () => setRefusal(undefined) }}
        />
      )}
      {status === 'failed' && (
        <Notice
          tone="error"
          title="Couldn't load your own packs"
          detail="The storage on this device could not be read."
          action={{ label: 'Retry', onPress: () => void loadPacks() }}
        />
      )}
      {ownPacks.length > 0 && (
        <Section title="Your packs">
          <SkillPackGrid packs={ownPacks} onOpen={onOpen} />
        </Section>
      )}
      <Section title="Included with Pro">
        <SkillPackGrid packs={packs.filter(({ bundled }) => bundled)} onOpen={onOpen} />
      </Section>
      {status === 'ready' && ownPacks.length === 0 && (
        <Section title="Your packs">
          <Card>
            <ListRow
              title="Write your first pack"
              detail="Teach an agent your organisation's conventions, or import a colleague's pack."
              lineCount={0}
              leading={<Icon name="create-outline" color="accent" />}
              trailing={
                <Icon
                  name={isFreeTier ? 'lock-closed' : 'chevron-forward'}
                  size={16}
                  color="mutedText"
                />
              }
              onPress={createPack}
            />
          </Card>
        </Section>
      )}
    </Page>
  );
}
