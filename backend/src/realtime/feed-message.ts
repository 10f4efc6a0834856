import bindings, {
  type transit_realtime as Wire,
} from 'gtfs-realtime-bindings';
import protobuf from 'protobufjs';

import { InputError, reasonOf } from '../common/errors.js';
import { forEachPaced } from '../common/pacer.js';

const { FeedEntity, FeedHeader } = bindings.transit_realtime;

/** FeedMessage's two fields, each as a length-delimited protobuf tag. */
const HEADER_TAG = (1 << 3) | 2;
const ENTITY_TAG = (2 << 3) | 2;

/** A GTFS-Realtime message. Times are epoch seconds. */
export interface Feed<Item> {
  /** When the publisher made it; never later than when it arrived. */
  publishedAt: number;
  receivedAt: number;
  items: readonly Item[];
}

/** A number field. The bindings would read an absent one as 0. */
export const numberIn = <Message extends object>(
  message: Message | null | undefined,
  field: keyof Message,
): number | undefined =>
  message && Object.hasOwn(message, field) ? Number(message[field]) : undefined;

/** A POSIX time field. Some publishers write 0 for none. */
export const timeIn = <Message extends object>(
  message: Message | null | undefined,
  field: keyof Message,
): number | undefined => numberIn(message, field) || undefined;

/** The message's parts, still encoded. */
function* partsOf(bytes: Uint8Array): Iterable<[number, Uint8Array]> {
  const reader = protobuf.Reader.create(bytes);
  while (reader.pos < reader.len) {
    const tag = reader.uint32();
    if (tag === HEADER_TAG || tag === ENTITY_TAG) yield [tag, reader.bytes()];
    else reader.skipType(tag & 7);
  }
}

/** One entity at a time, so that requests are served while a large feed is read. */
const readMessage = async (
  bytes: Uint8Array,
  onEntity: (entity: Wire.FeedEntity) => void,
): Promise<Wire.FeedHeader> => {
  let header: Wire.FeedHeader | undefined;
  await forEachPaced(partsOf(bytes), ([tag, part]) => {
    if (tag === HEADER_TAG) header = FeedHeader.decode(part);
    else onEntity(FeedEntity.decode(part));
  });
  if (!header) throw new Error('it has no header');
  return header;
};

/** Keeps the entities that `readItem` makes something of. Throws on a garbled feed. */
export const decodeFeed = async <Item>(
  bytes: Uint8Array,
  receivedAt: number,
  readItem: (entity: Wire.FeedEntity) => Item | undefined,
): Promise<Feed<Item>> => {
  const items: Item[] = [];
  const header = await readMessage(bytes, (entity) => {
    const item = entity.isDeleted ? undefined : readItem(entity);
    if (item) items.push(item);
  }).catch((error: unknown) => {
    throw new InputError(`The feed is not GTFS-Realtime: ${reasonOf(error)}`);
  });
  if (header.incrementality === FeedHeader.Incrementality.DIFFERENTIAL) {
    throw new InputError('The feed is DIFFERENTIAL, and must be FULL_DATASET');
  }
  const publishedAt = timeIn(header, 'timestamp') ?? receivedAt;
  return { publishedAt: Math.min(publishedAt, receivedAt), receivedAt, items };
};
