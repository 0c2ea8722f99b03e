import { createRoot } from 'react-dom/client';
import * as v from 'valibot';

import { App } from 'src/App';
import { createServices } from 'src/monitoring/services';

import { createBrowserDevice } from '../device/browserDevice';
import { createSystemStore } from '../device/systemState';
import { applyFontScale } from '../device/textStyles';
import { applySeed } from './applySeed';
import { createControls } from './controls';
import { DirectionRoot } from './DirectionRoot';
import { loadFonts } from './fonts';

const querySchema = v.object({
  profile: v.fallback(v.string(), 'default'),
  fontScale: v.fallback(
    v.pipe(v.string(), v.decimal(), v.transform(Number), v.toMinValue(0.8), v.toMaxValue(2)),
    1,
  ),
});

async function launchApp(): Promise<void> {
  const query = Object.fromEntries(new URLSearchParams(location.search));
  const { profile, fontScale } = v.parse(querySchema, query);
  const system = createSystemStore(profile);
  const device = createBrowserDevice(profile, system, fontScale);

  const seed = (window.frameElement ? window.parent : window).previewSeed;
  if (seed && seed.id !== system.getState().appliedSeedId) {
    await applySeed(seed, device, system);
  }
  await loadFonts();
  applyFontScale(fontScale);

  const { launchPress } = system.getState();
  if (launchPress) {
    system.setState({ launchPress: null });
    device.notifier.emitPress(launchPress);
  }

  const services = createServices(device);
  createRoot(document.getElementById('root')!).render(
    <DirectionRoot>
      <App services={services} />
    </DirectionRoot>,
  );
  window.previewControls = createControls(device, system);
}

void launchApp();
