import { Bounds } from './bounds';
import { Bucket, LARGEST_BUCKET } from './bucket';
import type { Entry } from './entry';
import { AREA_LEVEL, columnOf, FINEST_LEVEL, rowOf } from './grid';

type Children = (QuadNode | undefined)[];

/** A leaf that spans several areas is kept small, since counts by area must look into it. */
const LARGEST_WIDE_BUCKET = 32;

/** Told of the leaf that an entry is put in, and again whenever the entry moves. */
export type OnPlaced = (entry: Entry, leaf: QuadNode) => void;

/** Holds everything in one grid cell: in a bucket while that is little, else in four children. */
export class QuadNode extends Bounds {
  content: Bucket | Children = new Bucket();
  size = 0;
  /** Rises whenever something below changes, which is how a cached tally knows it is out of date. */
  revision = 0;
  readonly level: number;

  constructor(private readonly parent?: QuadNode) {
    super();
    this.level = parent ? parent.level + 1 : 0;
  }

  insert(entry: Entry, onPlaced: OnPlaced): void {
    this.size += 1;
    this.revision += 1;
    this.include(entry.x, entry.y, entry.x, entry.y);
    const { content } = this;
    if (!(content instanceof Bucket)) {
      this.insertBelow(content, entry, onPlaced);
    } else if (content.size < (this.level < AREA_LEVEL ? LARGEST_WIDE_BUCKET : LARGEST_BUCKET)) {
      content.add(entry);
      onPlaced(entry, this);
    } else {
      this.content = Array.from<QuadNode | undefined>({ length: 4 });
      const entries = [...content.ids.map((_id, place) => content.entry(place)), entry];
      for (const each of entries) this.insertBelow(this.content, each, onPlaced);
    }
  }

  /** For a leaf. Bounds are left as they are: too wide is still right. */
  remove(place: number): void {
    (this.content as Bucket).remove(place);
    this.shrink();
  }

  *leaves(): Generator<[QuadNode, Bucket]> {
    if (this.content instanceof Bucket) yield [this, this.content];
    else for (const child of this.content) if (child) yield* child.leaves();
  }

  private shrink(): void {
    this.size -= 1;
    this.revision += 1;
    if (!this.parent) return;
    const siblings = this.parent.content as Children;
    if (this.size === 0) siblings[siblings.indexOf(this)] = undefined;
    this.parent.shrink();
  }

  private insertBelow(children: Children, entry: Entry, onPlaced: OnPlaced): void {
    (children[this.quadrantOf(entry, children)] ??= new QuadNode(this)).insert(entry, onPlaced);
  }

  private quadrantOf({ x, y }: Entry, children: Children): number {
    if (this.level < FINEST_LEVEL) {
      return (rowOf(y, this.level + 1) & 1) * 2 + (columnOf(x, this.level + 1) & 1);
    }
    // A crowd on one point is shared out evenly, so that no bucket grows without limit.
    const sizes = children.map((child) => child?.size ?? 0);
    return sizes.indexOf(Math.min(...sizes));
  }
}
