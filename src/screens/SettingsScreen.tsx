import { Page } from '../components/shell/Page';

export function SettingsScreen() {
  return (
    <Page name="Settings" title="Settings">
      {null}
    </Page>
  );
}
