import { QueryClient, QueryClientProvider, useMutation, useQuery } from '@tanstack/react-query';
import axios from 'axios';
import { createRoot } from 'react-dom/client';

import type { DevStatus, ScenarioChange } from '../server/devApi';
import { DevicePanel } from './DevicePanel';
import { ServerPanel } from './ServerPanel';

function DevPage() {
  const { data, error, refetch } = useQuery({
    queryKey: ['status'],
    queryFn: async () => (await axios.get<DevStatus>('/dev-api/status')).data,
    refetchInterval: 1000,
    retry: false,
  });
  const scenarioChange = useMutation({
    mutationFn: (change: ScenarioChange) => axios.post('/dev-api/scenario', change),
    onSettled: () => refetch(),
  });
  const requestError = error ?? scenarioChange.error;

  return (
    <main>
      {data && <DevicePanel key={data.seed.id} seed={data.seed} />}
      <div className="servers">
        {requestError && <p role="alert">The dev server failed: {requestError.message}</p>}
        {data?.servers.map((server, serverIndex) => (
          <ServerPanel
            key={serverIndex}
            server={server}
            onScenarioChange={change => scenarioChange.mutate({ ...change, serverIndex })}
          />
        ))}
      </div>
    </main>
  );
}

createRoot(document.getElementById('root')!).render(
  <QueryClientProvider client={new QueryClient()}>
    <DevPage />
  </QueryClientProvider>,
);
