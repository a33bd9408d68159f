import { createRoot } from 'react-dom/client';
import { App } from '../App';
import { createServices } from '../src/context/services';
import type { Device } from '../src/types/device';
import './page.css';

export async function start(device: Device) {
  const root = document.getElementById('root');
  if (!root) throw new Error('The page has no #root element');
  const services = await createServices(device);

  // A screen reader picks its voice by the page's language.
  const declareLanguage = (language: string) => (document.documentElement.lang = language);
  declareLanguage(services.i18n.language);
  services.i18n.on('languageChanged', declareLanguage);

  createRoot(root).render(<App services={services} />);
}
