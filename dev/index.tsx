// The browser preview: the app, with browser stand-ins for the device.
import { App } from '@daybinder/mobile/src/App';
import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { installBrowserStyles } from './installBrowserStyles';
import { seedSampleNotebook } from './sample/seedSampleNotebook';
import { createPreviewServices } from './standIns/createPreviewServices';
import { registerStoredFiles } from './standIns/files';

const services = createPreviewServices();

function Preview(): ReactElement {
  return <App services={services} />;
}

async function startPreview(): Promise<void> {
  installBrowserStyles();
  const sampleName = new URLSearchParams(window.location.search).get('sample');
  try {
    await registerStoredFiles();
    if (sampleName !== null) await seedSampleNotebook(services, sampleName);
  } finally {
    registerRootComponent(Preview);
  }
}

void startPreview();
