import {QueryClientProvider} from '@tanstack/react-query';
import {ErrorState, LoadingState} from 'common/States';
import {createQueryClient} from 'hooks/queryClient';
import {ServicesContext} from 'hooks/useServices';
import {useLocalization} from 'localization';
import {useCallback, useEffect, useState} from 'react';
import {Provider} from 'react-redux';
import {createServices} from 'services/createServices';
import {createStore} from 'store/createStore';

async function startRuntime(platform) {
  const services = await createServices(platform);
  const queryClient = createQueryClient(services.changes);
  return {services, queryClient, store: await createStore(services)};
}

// Android can recreate its activity, and so mount the app again, while JavaScript
// keeps running. A second runtime would interleave transactions with the first.
const runtimesByPlatform = new WeakMap();

function getRuntime(platform) {
  if (!runtimesByPlatform.has(platform)) {
    const runtime = startRuntime(platform);
    runtimesByPlatform.set(platform, runtime);
    runtime.catch(() => runtimesByPlatform.delete(platform));
  }
  return runtimesByPlatform.get(platform);
}

/** Opens the database and provides the services, the store and the query client. */
export function Startup({platform, onReady, children}) {
  const {t} = useLocalization();
  const [{runtime, error}, setState] = useState({});

  const start = useCallback(() => {
    setState({});
    getRuntime(platform).then(
      startedRuntime => {
        setState({runtime: startedRuntime});
        onReady?.(startedRuntime);
      },
      startError => setState({error: startError}),
    );
  }, [platform, onReady]);
  useEffect(start, [start]);

  if (!runtime) {
    return error ? (
      <ErrorState
        title={t('common.startupFailedTitle')}
        error={error}
        onRetry={start}
      />
    ) : (
      <LoadingState />
    );
  }
  return (
    <ServicesContext value={runtime.services}>
      <Provider store={runtime.store}>
        <QueryClientProvider client={runtime.queryClient}>
          {children}
        </QueryClientProvider>
      </Provider>
    </ServicesContext>
  );
}
