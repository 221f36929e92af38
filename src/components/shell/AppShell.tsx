import type { ReactNode } from 'react';

import { useAutosave } from '../../hooks/useAutosave';
import { useEntitlementRefresh } from '../../hooks/useEntitlementRefresh';
import { useLlmRelease } from '../../hooks/useLlmRelease';
import { useOpenedFileImport } from '../../hooks/useOpenedFileImport';
import { RootNavigator } from '../../navigation/RootNavigator';
import { ErrorBoundary } from '../ui/ErrorBoundary';
import { OverlayProvider } from '../ui/Overlay';
import { UpgradeSheet } from '../upgrade/UpgradeSheet';
import { ExportProgressHost } from '../exchange/ExportProgressHost';
import { DialogHost } from './DialogHost';
import { ErrorScreen } from './ErrorScreen';
import { KeyboardHost } from './KeyboardHost';
import { MenuHost } from './MenuHost';
import { ToastHost } from './ToastHost';

/** The screens, and above them everything that floats. */
export function AppShell({ children }: { children?: ReactNode }) {
  useAutosave();
  useEntitlementRefresh();
  useLlmRelease();
  useOpenedFileImport();
  return (
    <ErrorBoundary renderFallback={(retry) => <ErrorScreen onRetry={retry} />}>
      <OverlayProvider>
        <RootNavigator />
        {children}
        <UpgradeSheet />
        <DialogHost />
        <ExportProgressHost />
        <MenuHost />
      </OverlayProvider>
      <ToastHost />
      <KeyboardHost />
    </ErrorBoundary>
  );
}
