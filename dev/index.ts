import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/App';
import { createServices } from '@/services/services';

import { withLocalPush } from './push/local-push-service';

const services = withLocalPush(createServices());

registerRootComponent(() => createElement(App, { services }));
