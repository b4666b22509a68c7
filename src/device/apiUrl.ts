import { NativeModules } from 'react-native';
import Config from 'react-native-config';

const LOCAL_API_PORT = 8000;

/**
 * Returns `API_URL`, which a release build requires. Without it, the API is expected on the
 * computer that serves the bundle, whose address differs for a simulator, an emulator and a phone.
 */
export function getApiUrl(): string {
  if (Config.API_URL) {
    return Config.API_URL.replace(/\/+$/, '');
  }
  const { scriptURL }: { scriptURL: string } = NativeModules.SourceCode.getConstants();
  const bundlerHost = /^http:\/\/(\[.+?\]|[^:/]+)/.exec(scriptURL)?.[1];
  if (bundlerHost === undefined) {
    throw new Error('API_URL must be set in .env when the bundle is not served by Metro');
  }
  return `http://${bundlerHost}:${LOCAL_API_PORT}`;
}
