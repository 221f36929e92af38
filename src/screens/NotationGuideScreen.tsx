import { Page } from '../components/shell/Page';

export function NotationGuideScreen() {
  return (
    <Page name="NotationGuide" title="Notation guide">
      {null}
    </Page>
  );
}
