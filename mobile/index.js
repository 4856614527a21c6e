import { registerRootComponent } from 'expo';

import App from './App';
import { API_URL, LINKS } from './src/env';
import deviceServices from './src/services';

const services = { ...deviceServices, apiUrl: API_URL, links: LINKS };

const ProductionApp = () => <App services={services} />;

registerRootComponent(ProductionApp);
