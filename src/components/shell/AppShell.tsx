import { PortalProvider } from '@gorhom/portal';
import type { ReactNode } from 'react';

import { useStores } from '../../context/appContext';
import { useAutosave } from '../../hooks/useAutosave';
import { useEntitlementRefresh } from '../../hooks/useEntitlementRefresh';
import { useProviderLifecycle } from '../../hooks/useProviderLifecycle';
import { RootNavigator } from '../../navigation/RootNavigator';
import { UpgradeSheet } from '../upgrade/UpgradeSheet';
import { DialogHost } from './DialogHost';
import { ErrorBoundary } from './ErrorBoundary';
import { MenuHost } from './MenuHost';
import { ToastHost } from './ToastHost';

/** The screens, and above them everything that floats. */
export function AppShell({ children }: { children?: ReactNode }) {
  const { feedback } = useStores();
  useAutosave();
  useEntitlementRefresh();
  useProviderLifecycle();
  return (
    <ErrorBoundary onReset={() => feedback.setState({ toast: undefined, menu: undefined })}>
      <PortalProvider>
        <RootNavigator />
        {children}
        <UpgradeSheet />
        <DialogHost />
      </PortalProvider>
      <MenuHost />
      <ToastHost />
    </ErrorBoundary>
  );
}
