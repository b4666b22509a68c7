import { NativeModules } from 'react-native';
import Config from 'react-native-config';

import { getApiUrl } from './apiUrl';

jest.mock('react-native-config', () => ({}));

function setBuild({ apiUrl, scriptURL }) {
  Config.API_URL = apiUrl;
  NativeModules.SourceCode.getConstants = () => ({ scriptURL });
}

test('uses API_URL without its trailing slash', () => {
  setBuild({ apiUrl: 'https://api.example.ma/', scriptURL: 'http://localhost:8081/index.bundle' });

  expect(getApiUrl()).toBe('https://api.example.ma');
});

test.each(['localhost', '10.0.2.2', '192.168.1.20'])(
  'follows Metro to %s without API_URL',
  host => {
    setBuild({ apiUrl: '', scriptURL: `http://${host}:8081/index.bundle?platform=ios` });

    expect(getApiUrl()).toBe(`http://${host}:8000`);
  },
);

test('refuses an embedded bundle without API_URL', () => {
  setBuild({ scriptURL: 'assets://index.android.bundle' });

  expect(getApiUrl).toThrow('API_URL must be set');
});
