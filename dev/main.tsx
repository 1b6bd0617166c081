import './preview.css';

import { clear } from 'idb-keyval';
import { createRoot } from 'react-dom/client';

import { App } from '../src/App';
import { openStore } from '../src/database/openStore';
import { addDemoLibrary } from './library/demoLibrary';
import { createBrowserServices } from './standIns/browserServices';

const parameters = new URLSearchParams(location.search);
const services = createBrowserServices();

document.getElementById('load-demo')!.addEventListener('click', () => {
  location.search = 'demo';
});

document.getElementById('erase')!.addEventListener('click', async () => {
  localStorage.clear();
  await clear();
  location.assign(location.pathname);
});

if (parameters.has('demo')) {
  await addDemoLibrary(await openStore(services.sqlDriver));
}

// React Navigation would replace the page's title with each route's name.
Object.defineProperty(document, 'title', { value: document.title, writable: true });

// A phone has its fonts before the first frame.
await Promise.all(Array.from(document.fonts, font => font.load()));

createRoot(document.getElementById('app')!).render(<App services={services} />);
