/** The dev entry point. It hands `App` the services for a development build or the browser. */
import { registerRootComponent } from 'expo';
import { createElement, useEffect, useState } from 'react';
import { Platform } from 'react-native';

import { App } from '../App';
import type { Services } from '../src/types/services';

/** Imported on demand, because some native modules throw when a browser loads them. */
async function loadServices(): Promise<Services> {
  if (Platform.OS === 'web') return (await import('./browserServices')).createBrowserServices();
  return (await import('./phoneServices')).createPhoneServices();
}

const servicesPromise = loadServices();

function DevApp() {
  const [services, setServices] = useState<Services | null>(null);
  useEffect(() => void servicesPromise.then(setServices), []);
  return services && createElement(App, { services });
}

registerRootComponent(DevApp);
