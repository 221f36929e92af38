import { Page } from '../components/shell/Page';

export function SkillPacksScreen() {
  return (
    <Page name="SkillPacks" title="Skill packs">
      {null}
    </Page>
  );
}
