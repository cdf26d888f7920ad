import type { Sqlite3Static } from '@sqlite.org/sqlite-wasm';
import { createRoot } from 'react-dom/client';
import { App } from '../App';
import { createPreview } from './create-preview';
import { createStoppableClock } from './create-stoppable-clock';
import { ControlPanel } from './panel/ControlPanel';

// index.html loads SQLite, because Metro cannot bundle import.meta.
declare const sqlite3Ready: Promise<Sqlite3Static>;

const appElement = document.getElementById('app')!;
const panelElement = document.getElementById('panel')!;

async function startPreview(): Promise<void> {
  const stopController = new AbortController();
  const clock = createStoppableClock(stopController.signal);
  const parameters = new URLSearchParams(location.search);
  const preview = await createPreview(await sqlite3Ready, clock, parameters);
  const appRoot = createRoot(appElement);
  const panelRoot = createRoot(panelElement);
  appRoot.render(<App store={preview.store} services={preview.services} />);
  panelRoot.render(<ControlPanel preview={preview} />);

  globalThis.preview = preview;
  globalThis.restartPreview = () => {
    appRoot.unmount();
    panelRoot.unmount();
    stopController.abort();
    return startPreview();
  };
}

document.addEventListener('keyup', ({ key }) => {
  if (key === 'Escape') {
    globalThis.preview.services.backButton.pressBack();
  }
});

startPreview().catch((error: Error) => {
  appElement.textContent = error.message;
  throw error;
});
