import { createRoot } from 'react-dom/client';
import { enableScreens } from 'react-native-screens';
import { App } from '../App';
import { createCore } from '../src/store/createCore';
import { createLazyPromise } from '../src/utils/lazyPromise';
import { createDevServices } from './createDevServices';
import { Panel } from './panel/Panel';
import { addSampleFamily } from './samples/family';
import { addSampleItems, buildItemFields } from './samples/items';

// Detaches inactive tabs, which is the default only on a phone.
enableScreens();

const services = createDevServices();
const getCore = createLazyPromise(() => createCore(services));

/** Lets browser tests and benchmarks arrange data without the UI. */
const previewApi = {
  services,
  getCore,
  addSampleFamily,
  addSampleItems,
  buildItemFields,
};

declare global {
  interface Window {
    coatpeg: typeof previewApi;
  }
}
window.coatpeg = previewApi;

createRoot(document.getElementById('phone')!).render(<App getCore={getCore} />);
createRoot(document.getElementById('panel')!).render(
  <Panel services={services} getCore={getCore} />,
);
