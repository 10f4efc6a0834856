import {
  BOARD_MINUTES,
  type Boards,
  type BoardsQuery,
  type Departure,
  type ErasureReceipt,
  type ErasureRequest,
  type FeedbackReceipt,
  type FeedbackSubmission,
  type Journey,
  type JourneyQuery,
  type Line,
  type LineDetail,
  type Network,
  type Notice,
  type Place,
  type PrivacyStatement,
  type StopDetail,
  type StopRef,
} from '@badator/contract';

import { createTransport, type Transport } from './transport';

/** Every call rejects with a RequestFailure. */
export interface BackendClient {
  network: () => Promise<Network>;
  places: (text: string, signal?: AbortSignal) => Promise<Place[]>;
  journeys: (query: JourneyQuery, signal?: AbortSignal) => Promise<Journey[]>;
  stop: (ref: StopRef) => Promise<StopDetail>;
  departures: (ref: StopRef) => Promise<Departure[]>;
  boards: (query: BoardsQuery) => Promise<Boards>;
  lines: () => Promise<Line[]>;
  line: (id: string) => Promise<LineDetail>;
  notices: () => Promise<Notice[]>;
  privacy: () => Promise<PrivacyStatement>;
  sendFeedback: (feedback: FeedbackSubmission) => Promise<FeedbackReceipt>;
  eraseFeedback: (request: ErasureRequest) => Promise<ErasureReceipt>;
  onContact: Transport['onContact'];
}

const stopPath = (ref: StopRef): string =>
  `/stops/${encodeURIComponent('id' in ref ? ref.id : ref.code)}`;

const stopParams = (ref: StopRef): { by?: 'id' } =>
  'id' in ref ? { by: 'id' } : {};

/** Throws when the address is not https. */
export const createBackendClient = (address: string): BackendClient => {
  const { request, onContact } = createTransport(address);
  const post = <T>(
    url: string,
    data: object,
    signal?: AbortSignal,
  ): Promise<T> => request({ method: 'POST', url, data, signal });

  return {
    network: () => request({ url: '/network' }),
    places: (q, signal) => request({ url: '/places', params: { q }, signal }),
    journeys: (query, signal) => post('/journeys', query, signal),
    stop: (ref) => request({ url: stopPath(ref), params: stopParams(ref) }),
    departures: (ref) =>
      request({
        url: `${stopPath(ref)}/departures`,
        params: { minutes: BOARD_MINUTES, ...stopParams(ref) },
      }),
    boards: (query) => post('/boards', query),
    lines: () => request({ url: '/lines' }),
    line: (id) => request({ url: `/lines/${encodeURIComponent(id)}` }),
    notices: () => request({ url: '/notices' }),
    privacy: () => request({ url: '/privacy' }),
    sendFeedback: (feedback) => post('/feedback', feedback),
    eraseFeedback: (erasure) => post('/feedback/erasure', erasure),
    onContact,
  };
};
