import type { Sqlite3Static } from '@sqlite.org/sqlite-wasm';
import { createRoot } from 'react-dom/client';
import { App } from '../App';
import { createPreview } from './create-preview';
import { ControlPanel } from './panel/ControlPanel';

// index.html loads SQLite, because Metro cannot bundle import.meta.
declare const sqlite3Ready: Promise<Sqlite3Static>;

const appElement = document.getElementById('app')!;
const panelElement = document.getElementById('panel')!;

async function startPreview(): Promise<void> {
  const parameters = new URLSearchParams(location.search);
  const preview = await createPreview(await sqlite3Ready, parameters);
  const { store, services } = preview;
  globalThis.preview = preview;

  document.addEventListener('keyup', ({ key }) => {
    if (key === 'Escape') {
      services.backButton.pressBack();
    }
  });
  createRoot(appElement).render(<App store={store} services={services} />);
  createRoot(panelElement).render(<ControlPanel preview={preview} />);
}

startPreview().catch((error: Error) => {
  appElement.textContent = error.message;
  throw error;
});
