import { createRoot } from 'react-dom/client';
import { App } from '../App';
import { createServices } from '../src/context/services';
import type { Device } from '../src/types/device';
import './page.css';

export async function start(device: Device) {
  const root = document.getElementById('root');
  if (!root) throw new Error('The page has no #root element');
  createRoot(root).render(<App services={await createServices(device)} />);
}
