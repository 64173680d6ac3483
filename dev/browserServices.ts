/** Services for the browser preview: stand-ins for what a browser lacks, and the rest real. */
import { Dimensions } from 'react-native';

import { createDevServerAccountServices } from './accountServices';
import { createBrowserAudio } from './browserAudio';
import { createBrowserFiles } from './browserFiles';
import { createBrowserImages } from './browserImages';
import { createFakeServices, type FakeServices } from './fakeServices';
import { applyScenarios } from './scenarios';
import { appState } from '../src/services/appState';
import { keyValue } from '../src/services/keyValue';
import { links } from '../src/services/links';
import { locale } from '../src/services/locale';
import type { Services } from '../src/types/services';

declare global {
  interface Window {
    /** Lets the console and Playwright drive the stand-ins. */
    fakeServices: FakeServices;
  }
}

/** A browser has no system text size, so `?fontScale=2` reports one to the layout. */
function applyFontScale(fontScale: number): void {
  for (const dimension of ['window', 'screen'] as const) {
    Dimensions.get(dimension).fontScale = fontScale;
  }
}

/** `?scenario=a,b` starts from those scenarios in memory; otherwise data persists in the browser. */
export async function createBrowserServices(): Promise<Services> {
  const query = new URLSearchParams(window.location.search);
  const scenarioNames = query.get('scenario')?.split(',');
  const fakes = createFakeServices();
  window.fakeServices = fakes;
  applyFontScale(Number(query.get('fontScale') ?? 1));

  const services = { ...fakes, images: createBrowserImages(), locale };
  if (scenarioNames) {
    await applyScenarios(fakes, scenarioNames);
    return services;
  }
  return {
    ...services,
    ...createDevServerAccountServices(),
    appState,
    audio: createBrowserAudio(),
    files: createBrowserFiles(),
    keyValue,
    links,
  };
}
