import { useEffect, useState } from 'react';
import { NewerDatabaseError } from '../database/migrations';
import type { AppServices } from '../services/types';
import { createAppStore, type AppStore } from '../store/createAppStore';

type Launch =
  | { state: 'loading' }
  | { state: 'ready'; store: AppStore }
  | { state: 'failed'; isDatabaseNewer: boolean };

export function useStoreLaunch(services: AppServices) {
  const [launch, setLaunch] = useState<Launch>({ state: 'loading' });

  useEffect(() => {
    if (launch.state === 'loading') {
      createAppStore(services).then(
        store => setLaunch({ state: 'ready', store }),
        error =>
          setLaunch({
            state: 'failed',
            isDatabaseNewer: error instanceof NewerDatabaseError,
          }),
      );
    }
  }, [launch.state, services]);

  return { launch, retryLaunch: () => setLaunch({ state: 'loading' }) };
}
