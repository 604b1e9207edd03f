// The entry of release builds. Debug builds load dev/phone/index.js.
import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { App } from './App/App.jsx';
import { createNativeServices } from './App/platform/createNativeServices.js';
import { unavailableBilling } from './App/platform/unavailableBilling.js';
import appConfig from './app.json';

const services = createNativeServices({ hostUrl: appConfig.hostUrl, billing: unavailableBilling });
const Root = () => createElement(App, { services });

AppRegistry.registerComponent(appConfig.name, () => Root);
