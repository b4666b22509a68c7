import axios, { type AxiosError, type AxiosResponse, HttpStatusCode } from 'axios';

import { i18n } from '../i18n';
import { client } from './generated/client.gen';
import { recordServerTime } from './serverClock';

const REQUEST_TIMEOUT_MS = 15_000;

type ApiClientOptions = {
  apiUrl: string;
  appVersion: string;
  getToken(): string | null;
  onTokenRejected(): void;
  onVersionUnsupported(): void;
};

/** Configures the client behind every function of `./generated`. */
export function configureApiClient(options: ApiClientOptions): void {
  const instance = axios.create({
    timeout: REQUEST_TIMEOUT_MS,
    // Without it, a timeout has the same error code as an aborted request.
    transitional: { clarifyTimeoutError: true },
  });

  function getAuthorization(): string | null {
    const token = options.getToken();
    return token === null ? null : `Bearer ${token}`;
  }

  function inspectResponse(response: AxiosResponse): AxiosResponse {
    // The phone's HTTP cache can replay a response that has an ETag with its original headers.
    if (response.headers.etag === undefined) {
      recordServerTime(response.headers['x-server-time']);
    }
    // A late response to a request of an earlier session must not end the current one.
    const hasCurrentToken = response.config.headers.get('Authorization') === getAuthorization();
    if (response.status === HttpStatusCode.Unauthorized && hasCurrentToken) {
      options.onTokenRejected();
    } else if (response.status === HttpStatusCode.UpgradeRequired) {
      options.onVersionUnsupported();
    }
    return response;
  }

  instance.interceptors.request.use(config => {
    config.headers.set({
      'Accept-Language': i18n.language,
      Authorization: getAuthorization(),
      'X-App-Version': options.appVersion,
    });
    return config;
  });
  instance.interceptors.response.use(inspectResponse, (error: AxiosError) => {
    if (error.response !== undefined) {
      inspectResponse(error.response);
    }
    throw error;
  });
  client.setConfig({ axios: instance, baseURL: options.apiUrl });
}
