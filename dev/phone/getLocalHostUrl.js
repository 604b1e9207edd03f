import { TurboModuleRegistry } from 'react-native';

const LOCAL_HOST_PORT = 8787;

/** The local host runs beside Metro, so it has the hostname from which this bundle was loaded. */
export function getLocalHostUrl() {
  const { scriptURL } = TurboModuleRegistry.getEnforcing('SourceCode').getConstants();
  const hostname = scriptURL.match(/^https?:\/\/([^:/]+)/)?.[1] ?? 'localhost';
  return `http://${hostname}:${LOCAL_HOST_PORT}`;
}
