const HEADER_BYTES = 127;
const UNCOMPRESSED = 1;
const VECTOR_TILES = 1;
const TILE_BYTES = 64;

/** The smallest PMTiles file around Perth whose metadata gives its roads this one field. */
export function extractWith(roadField: string): Buffer {
  const directory = Buffer.from([0]);
  const layers = [{ id: 'roads', fields: { [roadField]: 'String' } }];
  const metadata = Buffer.from(JSON.stringify({ vector_layers: layers }));
  const dataOffset = HEADER_BYTES + directory.length + metadata.length;

  const header = Buffer.alloc(HEADER_BYTES);
  header.write('PMTiles\x03');
  const sections = [
    [HEADER_BYTES, directory.length],
    [HEADER_BYTES + directory.length, metadata.length],
    [dataOffset, 0],
    [dataOffset, TILE_BYTES],
  ];
  sections.flat().forEach((value, index) => header.writeBigUInt64LE(BigInt(value), 8 + 8 * index));
  header.set([UNCOMPRESSED, UNCOMPRESSED, VECTOR_TILES, 0, 15], 97);
  [115.7, -32, 115.9, -31.8].forEach((degrees, index) =>
    header.writeInt32LE(Math.round(degrees * 1e7), 102 + 4 * index),
  );
  return Buffer.concat([header, directory, metadata, Buffer.alloc(TILE_BYTES)]);
}
