import { Page } from '../components/shell/Page';

export function CanvasListScreen() {
  return (
    <Page name="CanvasList" title="Canvases">
      {null}
    </Page>
  );
}
