/** Drives the Data screen. */
import { pressButton, renderApp } from './app';
import type { FakeServices } from '../../../dev/fakeServices';

/** Starts from any tab. */
export async function openDataScreen(): Promise<void> {
  await pressButton('Settings');
  await pressButton(/^Your data/);
}

export async function renderDataScreen({ services }: { services: FakeServices }): Promise<void> {
  await renderApp({ services });
  await openDataScreen();
}

export async function pickFile(services: FakeServices, text: string): Promise<void> {
  services.files.fileToPick = { fileName: 'underfoot.json', text };
  await pressButton(/^Import data/);
}

export async function deleteAllData(): Promise<void> {
  await pressButton(/^Delete all data/);
  await pressButton('Delete everything');
}
