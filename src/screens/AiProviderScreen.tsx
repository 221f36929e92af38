import { Page } from '../components/shell/Page';

export function AiProviderScreen() {
  return (
    <Page name="AiProvider" title="AI provider">
      {null}
    </Page>
  );
}
