import { useMutation, useQuery } from '@tanstack/react-query';
import { useLayoutEffect, useRef, useState } from 'react';

import type { Seed } from '../seed';

const SCREEN_SIZES = {
  'Small phone': { width: 320, height: 568 },
  Phone: { width: 390, height: 844 },
  'Large phone': { width: 430, height: 932 },
  'Phone, landscape': { width: 844, height: 390 },
  Tablet: { width: 820, height: 1180 },
  'Tablet, landscape': { width: 1366, height: 1024 },
};
const TEXT_SIZES = { '100%': 1, '130%': 1.3, '150%': 1.5, '200%': 2 };

/** Returns the selected option's value and the labelled select element. */
function useSelect<Name extends string, Value>(
  label: string,
  options: Record<Name, Value>,
  initialName: NoInfer<Name>,
) {
  const [selectedName, setSelectedName] = useState<Name>(initialName);
  const element = (
    <label>
      {label}{' '}
      <select value={selectedName} onChange={event => setSelectedName(event.target.value as Name)}>
        {Object.keys(options).map(name => (
          <option key={name}>{name}</option>
        ))}
      </select>
    </label>
  );
  return [options[selectedName], element] as const;
}

export function DevicePanel({ seed }: { seed: Seed }) {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [screenSize, screenSelect] = useSelect('Screen', SCREEN_SIZES, 'Phone');
  const [fontScale, textSizeSelect] = useSelect('Text size', TEXT_SIZES, '100%');
  const getControls = () => frameRef.current?.contentWindow?.previewControls;

  useLayoutEffect(() => {
    window.previewSeed = seed;
  }, [seed]);

  const { data, refetch } = useQuery({
    queryKey: ['device'],
    queryFn: () => ({
      isInBackground: getControls()?.getLifecycle() === 'background',
      notifications: getControls()?.getDeliveredNotifications().reverse() ?? [],
    }),
    refetchInterval: 500,
    networkMode: 'always',
  });
  const backgroundCheck = useMutation({
    mutationFn: async () => getControls()?.runBackgroundTask(),
    networkMode: 'always',
  });

  function toggleBackground() {
    getControls()?.setLifecycle(data?.isInBackground ? 'active' : 'background');
    void refetch();
  }

  return (
    <>
      <header className="controls">
        <h1>Belfry dev page</h1>
        {screenSelect}
        {textSizeSelect}
        <button aria-pressed={data?.isInBackground} onClick={toggleBackground}>
          App in background
        </button>
        <button disabled={backgroundCheck.isPending} onClick={() => backgroundCheck.mutate()}>
          Run a background check
        </button>
        <button onClick={() => frameRef.current?.contentWindow?.location.reload()}>Relaunch</button>
        {backgroundCheck.data === false && <span role="alert">Background checks are off.</span>}
      </header>
      <div className="device">
        <iframe
          ref={frameRef}
          title="Belfry"
          src={`/?profile=dev&fontScale=${fontScale}`}
          {...screenSize}
        />
      </div>
      <section aria-label="Notifications" className="notifications">
        <h2>
          Notifications <small>{data?.notifications.length} since launch</small>
        </h2>
        {data?.notifications.map(({ alert, silent }, index) => (
          <p key={index}>
            <strong>{alert.title}</strong> {alert.body}{' '}
            <small>
              {alert.serverName} · {silent ? 'Silent' : 'With sound'}
            </small>
          </p>
        ))}
      </section>
    </>
  );
}
