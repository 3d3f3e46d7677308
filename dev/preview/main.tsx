import type {AppServices} from '@hooks/useServices';
import createHttpBackend from '@utils/createHttpBackend';
import {createRoot} from 'react-dom/client';
import App from '../../App';
import {browserDevice} from './browserDevice';
import {preventScrollAfterLongPress} from './preventScrollAfterLongPress';
import './preview.css';

const services: AppServices = {
  backend: createHttpBackend(window.location.origin),
  clock: Date,
  device: browserDevice,
  pushChannel: {register: async () => 'browser-preview'},
};

preventScrollAfterLongPress();
const rootElement = document.getElementById('root');
if (rootElement) {
  createRoot(rootElement).render(<App services={services} />);
}
