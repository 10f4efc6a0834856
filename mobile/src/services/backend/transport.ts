import axios, {
  isAxiosError,
  isCancel,
  type AxiosRequestConfig,
  type AxiosResponse,
} from 'axios';

import { failureOf, RequestFailure } from './failure';

const REQUEST_TIMEOUT_MS = 10_000;

/** An answer's `Date` header, between two readings of the device's clock. */
interface ClockReading {
  sentAt: number;
  serverTime: number;
  receivedAt: number;
}

/** What one request showed about the way to the backend. */
export interface Contact {
  reached: boolean;
  clock?: ClockReading;
}

export interface Transport {
  /** Rejects with a RequestFailure. */
  request: <T>(config: AxiosRequestConfig) => Promise<T>;
  onContact: (listener: (contact: Contact) => void) => () => void;
}

const contactThrough = (response: AxiosResponse, sentAt: number): Contact => {
  const serverTime = Date.parse(String(response.headers.date));
  return Number.isNaN(serverTime)
    ? { reached: true }
    : { reached: true, clock: { sentAt, serverTime, receivedAt: Date.now() } };
};

export const createTransport = (address: string): Transport => {
  if (!/^https:\/\/[^/]/i.test(address)) {
    throw new Error(
      `The backend's address must start with https://, but is "${address}".`,
    );
  }
  const http = axios.create({
    baseURL: address,
    allowAbsoluteUrls: false,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  });
  const listeners = new Set<(contact: Contact) => void>();
  const report = (contact: Contact): void =>
    listeners.forEach((listener) => listener(contact));

  const explain = (error: unknown, sentAt: number): RequestFailure => {
    const failure = failureOf(error);
    // A request that we called off says nothing about the connection.
    if (isCancel(error)) return failure;
    // Android reports its timeout as a network error, so the time taken has to tell.
    if (
      failure.kind === 'offline' &&
      Date.now() - sentAt >= REQUEST_TIMEOUT_MS
    ) {
      return new RequestFailure('timeout');
    }
    if (failure.kind === 'offline') report({ reached: false });
    else if (isAxiosError(error) && error.response) {
      report(contactThrough(error.response, sentAt));
    }
    return failure;
  };

  return {
    request: async <T>(config: AxiosRequestConfig) => {
      const sentAt = Date.now();
      const response = await http.request<T>(config).catch((error: unknown) => {
        throw explain(error, sentAt);
      });
      report(contactThrough(response, sentAt));
      // axios hands over a body that is not JSON, such as a maintenance page, as text.
      if (typeof response.data !== 'object' || response.data === null) {
        throw new RequestFailure('internal_error');
      }
      return response.data;
    },
    onContact: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
};
