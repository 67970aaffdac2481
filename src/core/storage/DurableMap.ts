import {v4 as generateUuid} from 'uuid';
import type {KeyValueStorage} from '../../platform/storage';

/** Keeps each write small, and far below Android's 2 MB limit on a value. */
const MAX_SEGMENT_SIZE = 100;
const UNKNOWN_MANIFEST = '';

/**
 * An insertion-ordered map whose writes can be awaited. It is stored as a list
 * of segment ids and one value per segment, so a change rewrites one segment.
 * It works in memory while storage fails, and writes nothing until it has read
 * what is stored.
 */
export class DurableMap<Value> {
  private segments = new Map<string, Map<string, Value>>();
  private readonly segmentIdsByKey = new Map<string, string>();
  private readonly dirtySegmentIds = new Set<string>();
  private tailSegmentId = generateUuid();
  /** Null until storage has been read. */
  private storedManifest: string | null = null;
  private lastSync: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly name: string,
  ) {}

  get size(): number {
    return this.segmentIdsByKey.size;
  }

  get isLoaded(): boolean {
    return this.storedManifest !== null;
  }

  get(key: string): Value | undefined {
    return this.segments.get(this.segmentIdsByKey.get(key) ?? '')?.get(key);
  }

  /** Appends `value`, or replaces the value of `key` at its index. */
  set(key: string, value: Value): void {
    if (this.segments.get(this.tailSegmentId)?.size === MAX_SEGMENT_SIZE) {
      this.tailSegmentId = generateUuid();
    }
    const segmentId = this.segmentIdsByKey.get(key) ?? this.tailSegmentId;
    const segment = this.segments.get(segmentId) ?? new Map<string, Value>();
    this.segments.set(segmentId, segment.set(key, value));
    this.segmentIdsByKey.set(key, segmentId);
    this.dirtySegmentIds.add(segmentId);
  }

  delete(key: string): void {
    const segmentId = this.segmentIdsByKey.get(key) ?? '';
    const segment = this.segments.get(segmentId);
    if (segment?.delete(key)) {
      this.segmentIdsByKey.delete(key);
      this.dirtySegmentIds.add(segmentId);
    }
  }

  clear(): void {
    for (const [key] of this.entries()) {
      this.delete(key);
    }
  }

  *entries(): Generator<[string, Value]> {
    for (const segment of this.segments.values()) {
      yield* segment;
    }
  }

  /** Deletes the oldest entries until at most `maxSize` remain. */
  limitSize(maxSize: number): void {
    for (const [key] of this.entries()) {
      if (this.size <= maxSize) {
        return;
      }
      this.delete(key);
    }
  }

  /**
   * Reads the stored entries if that has not succeeded yet, then writes every
   * change. Rejects on a storage error; the next call repeats what is left.
   */
  syncStorage(): Promise<void> {
    const sync = this.lastSync.then(async () => {
      this.storedManifest ??= await this.readSegments();
      await this.writeChanges();
    });
    this.lastSync = sync.catch(() => undefined);
    return sync;
  }

  /** Puts the stored entries before those in memory; returns the manifest. */
  private async readSegments(): Promise<string> {
    const manifest = (await this.storage.getItem(this.name)) ?? '[]';
    const storedSegments = await Promise.all(
      (JSON.parse(manifest) as string[]).map(async segmentId => {
        const json = await this.storage.getItem(`${this.name}:${segmentId}`);
        const entries = JSON.parse(json ?? '[]') as [string, Value][];
        return [segmentId, new Map(entries)] as const;
      }),
    );
    const memoryEntries = [...this.entries()];
    this.segments = new Map(storedSegments);
    this.segmentIdsByKey.clear();
    this.dirtySegmentIds.clear();
    for (const [segmentId, segment] of storedSegments) {
      segment.forEach((_value, key) =>
        this.segmentIdsByKey.set(key, segmentId),
      );
    }
    memoryEntries.forEach(([key, value]) => this.set(key, value));
    return manifest;
  }

  /** The manifest lists a segment for as long as it exists, so none is orphaned. */
  private async writeChanges(): Promise<void> {
    const changedSegmentIds = [...this.dirtySegmentIds];
    await this.writeManifest();
    for (const segmentId of changedSegmentIds) {
      await this.writeSegment(segmentId);
    }
    for (const [segmentId, segment] of this.segments) {
      if (segment.size === 0 && !this.dirtySegmentIds.has(segmentId)) {
        this.segments.delete(segmentId);
      }
    }
    await this.writeManifest();
  }

  private async writeManifest(): Promise<void> {
    const manifest = JSON.stringify([...this.segments.keys()]);
    if (manifest !== this.storedManifest) {
      // A write that rejects can still have taken effect.
      this.storedManifest = UNKNOWN_MANIFEST;
      await this.writeList(this.name, manifest);
      this.storedManifest = manifest;
    }
  }

  private async writeSegment(segmentId: string): Promise<void> {
    const json = JSON.stringify([...(this.segments.get(segmentId) ?? [])]);
    // Cleared first, so that a change during the write marks it again.
    this.dirtySegmentIds.delete(segmentId);
    try {
      await this.writeList(`${this.name}:${segmentId}`, json);
    } catch (error) {
      this.dirtySegmentIds.add(segmentId);
      throw error;
    }
  }

  private writeList(key: string, json: string): Promise<void> {
    return json === '[]'
      ? this.storage.removeItem(key)
      : this.storage.setItem(key, json);
  }
}
