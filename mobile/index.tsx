import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { App } from './src/App';
import { createNativeServices } from './src/native/createNativeServices';

const services = createNativeServices();

function Root(): ReactElement {
  return <App services={services} />;
}

registerRootComponent(Root);
