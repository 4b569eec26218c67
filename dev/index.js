// The browser preview: the same app as on a phone, with stand-ins for its devices.
import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { createPreviewServices } from './fakes';
import { App } from '../src/App';

// The browser draws its own focus ring inside the one that a field already has.
document.head.append(
  Object.assign(document.createElement('style'), { textContent: 'input, textarea { outline: none; }' }),
);

const services = createPreviewServices();

registerRootComponent(() => createElement(App, { services }));
