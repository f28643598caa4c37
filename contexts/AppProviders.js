import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useState } from 'react';
import { EntitlementProvider } from './EntitlementContext';
import { ForegroundProvider } from './ForegroundContext';
import { ImportFlowProvider } from './ImportFlowContext';
import { ReminderProvider } from './ReminderContext';
import { ServicesContext } from './ServicesContext';
import { SheetProvider } from './SheetContext';
import { StoredDataProvider } from './StoredDataContext';
import { ToastProvider } from './ToastContext';

// Queries read local, immutable imports: they run offline and go stale only when invalidated.
// A gcTime of 0 releases a list's pages when its screen closes.
const QUERY_DEFAULTS = { networkMode: 'always', staleTime: Infinity, gcTime: 0, retry: false };

export default function AppProviders({ appServices, storedData, children }) {
  const [queryClient] = useState(
    () => new QueryClient({ defaultOptions: { queries: QUERY_DEFAULTS } }),
  );
  return (
    <ServicesContext value={appServices}>
      <QueryClientProvider client={queryClient}>
        <ForegroundProvider>
          <StoredDataProvider initialData={storedData}>
            <EntitlementProvider>
              <ReminderProvider>
                <ImportFlowProvider>
                  <ToastProvider>
                    <SheetProvider>{children}</SheetProvider>
                  </ToastProvider>
                </ImportFlowProvider>
              </ReminderProvider>
            </EntitlementProvider>
          </StoredDataProvider>
        </ForegroundProvider>
      </QueryClientProvider>
    </ServicesContext>
  );
}
