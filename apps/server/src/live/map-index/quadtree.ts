import { Bounds } from './bounds';
import { Bucket, BUCKET_SIZE } from './bucket';
import type { Entry } from './entry';
import { columnOf, FINEST_LEVEL, rowOf } from './grid';

type Children = (QuadNode | undefined)[];

/** Holds everything in one grid cell: in a bucket while that is little, else in four children. */
export class QuadNode extends Bounds {
  content: Bucket | Children = new Bucket();
  size = 0;
  /** Rises whenever something below changes, which is how a cached tally knows it is out of date. */
  revision = 0;

  constructor(readonly level: number) {
    super();
  }

  insert(entry: Entry): void {
    this.size += 1;
    this.revision += 1;
    this.includePoint(entry);
    const { content } = this;
    if (!(content instanceof Bucket)) {
      this.insertBelow(content, entry);
    } else if (content.entries.length < BUCKET_SIZE) {
      content.add(entry);
    } else {
      this.content = Array.from<QuadNode | undefined>({ length: 4 });
      for (const each of [...content.entries, entry]) this.insertBelow(this.content, each);
    }
  }

  /** The entry must be in the tree. Bounds are left as they are: too wide is still right. */
  remove(entry: Entry): void {
    this.size -= 1;
    this.revision += 1;
    const { content } = this;
    if (content instanceof Bucket) return content.remove(entry);
    const quadrant = this.quadrantOf(entry);
    const child = content[quadrant];
    child?.remove(entry);
    if (child?.size === 0) content[quadrant] = undefined;
  }

  private insertBelow(children: Children, entry: Entry): void {
    (children[this.quadrantOf(entry)] ??= new QuadNode(this.level + 1)).insert(entry);
  }

  private quadrantOf({ lat, lng, serial }: Entry): number {
    // A crowd on one point is split by serial number, so that no bucket grows without limit.
    if (this.level >= FINEST_LEVEL)
      return Math.floor(serial / 4 ** (this.level - FINEST_LEVEL)) % 4;
    return (rowOf(lat, this.level + 1) & 1) * 2 + (columnOf(lng, this.level + 1) & 1);
  }
}
