// The entry of debug builds: the native adapters, with the fake store and the local host.
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { App } from '../../App/App.jsx';
import { createNativeServices } from '../../App/platform/createNativeServices.js';
import appConfig from '../../app.json';
import { createFakeBilling } from '../standIns/fakeBilling.js';
import { getLocalHostUrl } from './getLocalHostUrl.js';
import { addPurchaseOutcomeMenu } from './purchaseOutcomeMenu.js';

const billing = createFakeBilling({
  storage: createAsyncStorage('fakeBilling'),
  getOutcome: addPurchaseOutcomeMenu(),
});
const services = createNativeServices({ hostUrl: getLocalHostUrl(), billing });
const Root = () => createElement(App, { services });

AppRegistry.registerComponent(appConfig.name, () => Root);
