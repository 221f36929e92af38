import { PortalProvider } from '@gorhom/portal';
import type { ReactNode } from 'react';

import { useAutosave } from '../../hooks/useAutosave';
import { useEntitlementRefresh } from '../../hooks/useEntitlementRefresh';
import { RootNavigator } from '../../navigation/RootNavigator';
import { DialogHost } from './DialogHost';
import { MenuHost } from './MenuHost';
import { ToastHost } from './ToastHost';

/** The screens, and above them everything that floats. */
export function AppShell({ children }: { children?: ReactNode }) {
  useAutosave();
  useEntitlementRefresh();
  return (
    <>
      <PortalProvider>
        <RootNavigator />
        {children}
        <DialogHost />
      </PortalProvider>
      <MenuHost />
      <ToastHost />
    </>
  );
}
