import { createRoot } from 'react-dom/client';
import { AppRoot } from '../App';
import { createStartup } from '../src/context/startup';
import type { Device } from '../src/types/device';
import './page.css';

/** A screen reader selects its voice by the document's language. */
function setDocumentLanguage(localeTag: string) {
  document.documentElement.lang = localeTag;
}

export function startApp(device: Device) {
  const root = document.getElementById('root');
  if (!root) throw new Error('The page has no #root element');

  const startup = createStartup(device);
  startup.store.subscribe(state => {
    if (state.status === 'loading') return;
    setDocumentLanguage(state.i18n.language);
    state.i18n.on('languageChanged', setDocumentLanguage);
  });

  createRoot(root).render(<AppRoot startup={startup} />);
}
