import type { ScenarioChange, StandInStatus } from '../server/devApi';

interface ServerPanelProps {
  server: StandInStatus;
  onScenarioChange(change: Omit<ScenarioChange, 'serverIndex'>): void;
}

export function ServerPanel({ server, onScenarioChange }: ServerPanelProps) {
  return (
    <section aria-label={server.hostname}>
      <h2>
        {server.hostname} <small>API {server.apiVersion}</small>
      </h2>
      <code>{server.urls.join(' · ')}</code>
      <div className="controls">
        {server.scenarios.map(({ name, description, isEnabled }) => (
          <button
            key={name}
            title={description}
            aria-pressed={isEnabled}
            onClick={() => onScenarioChange({ name, isEnabled: !isEnabled })}
          >
            {name}
          </button>
        ))}
      </div>
      <p>
        Requests: {server.requestCount} · {(server.byteCount / 1000).toFixed(1)} kB ·{' '}
        <span role={server.diskWakingCount > 0 ? 'alert' : undefined}>
          Disk-waking queries: {server.diskWakingCount}
        </span>
      </p>
      <table aria-label="Recent traffic">
        <tbody>
          {server.recentTraffic.map((entry, index) => (
            <tr key={index}>
              <td>{new Date(entry.time).toLocaleTimeString()}</td>
              <td>{entry.channel}</td>
              <td>{entry.operation}</td>
              <td>{entry.status}</td>
              <td>{entry.bytes} B</td>
            </tr>
          ))}
        </tbody>
      </table>
    </section>
  );
}
