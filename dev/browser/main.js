import { AppRegistry } from 'react-native';
import { App } from '../../App/App.jsx';
import { createBrowserServices } from './createBrowserServices.js';

AppRegistry.registerComponent('Qianqiu', () => App);
AppRegistry.runApplication('Qianqiu', {
  rootTag: document.getElementById('root'),
  initialProps: { services: createBrowserServices() },
});
