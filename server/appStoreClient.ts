import {
  AppStoreServerAPIClient,
  Environment,
} from '@apple/app-store-server-library';
import fetch from 'node-fetch';
import { APP_ID } from '../src/constants/products';
import { STORE_TIMEOUT_MS } from './storeVerifier';

export type AppStoreEnvironment = Environment.PRODUCTION | Environment.SANDBOX;

export interface AppStoreCredentials {
  /** An In-App Purchase key from App Store Connect, in PEM format. */
  privateKey: string;
  keyId: string;
  issuerId: string;
}

/** Apple's client, with the base URL and timeout that it has no options for. */
export class AppStoreClient extends AppStoreServerAPIClient {
  private readonly baseUrl: string;

  constructor(
    { privateKey, keyId, issuerId }: AppStoreCredentials,
    environment: AppStoreEnvironment,
    baseUrl: string,
  ) {
    super(privateKey, keyId, issuerId, APP_ID, environment);
    this.baseUrl = baseUrl;
  }

  protected override makeFetchRequest(
    path: string,
    query: URLSearchParams,
    method: string,
    body: string | Buffer | undefined,
    headers: Record<string, string>,
  ) {
    return fetch(`${this.baseUrl}${path}?${query}`, {
      method,
      body,
      headers,
      timeout: STORE_TIMEOUT_MS,
    });
  }
}
