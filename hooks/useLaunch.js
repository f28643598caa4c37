import { useEffect, useState } from 'react';
import { DatabaseVersionError } from '../database/migrations';
import { launchApp } from '../services/launch';

/** `status` is 'loading', 'ready' (with launchApp's result), 'failed' or 'newerDatabase'. */
export function useLaunch(services) {
  const [launch, setLaunch] = useState({ status: 'loading' });
  const isLoading = launch.status === 'loading';

  useEffect(() => {
    if (!isLoading) return;
    launchApp(services).then(
      (result) => setLaunch({ status: 'ready', ...result }),
      (error) =>
        setLaunch({ status: error instanceof DatabaseVersionError ? 'newerDatabase' : 'failed' }),
    );
  }, [services, isLoading]);

  return { ...launch, relaunch: () => setLaunch({ status: 'loading' }) };
}
