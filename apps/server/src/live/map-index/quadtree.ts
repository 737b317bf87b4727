import { Bounds } from './bounds';
import type { Entry } from './entry';
import { columnOf, FINEST_LEVEL, rowOf } from './grid';

const BUCKET_SIZE = 32;

/** Holds everything in one grid cell: in a bucket while that is little, else in four children. */
export class QuadNode extends Bounds {
  bucket: Entry[] = [];
  children: (QuadNode | undefined)[] | undefined = undefined;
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
    if (this.children) {
      this.insertBelow(this.children, entry);
    } else if (this.bucket.push(entry) > BUCKET_SIZE) {
      const children = Array.from<QuadNode | undefined>({ length: 4 });
      for (const each of this.bucket) this.insertBelow(children, each);
      this.children = children;
      this.bucket = [];
    }
  }

  /** The entry must be in the tree. Bounds are left as they are: too wide is still right. */
  remove(entry: Entry): void {
    this.size -= 1;
    this.revision += 1;
    if (!this.children) {
      this.bucket.splice(this.bucket.indexOf(entry), 1);
      return;
    }
    const quadrant = this.quadrantOf(entry);
    const child = this.children[quadrant];
    child?.remove(entry);
    if (child?.size === 0) this.children[quadrant] = undefined;
  }

  private insertBelow(children: (QuadNode | undefined)[], entry: Entry): void {
    (children[this.quadrantOf(entry)] ??= new QuadNode(this.level + 1)).insert(entry);
  }

  private quadrantOf({ lat, lng, serial }: Entry): number {
    // A crowd on one point is split by serial number, so that no bucket grows without limit.
    if (this.level >= FINEST_LEVEL)
      return Math.floor(serial / 4 ** (this.level - FINEST_LEVEL)) % 4;
    return (rowOf(lat, this.level + 1) & 1) * 2 + (columnOf(lng, this.level + 1) & 1);
  }
}
