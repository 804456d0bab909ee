/** FNV-1a. fflate checks nothing on inflating, and a flipped bit could change a time or move a place. */
export function checksum(bytes: Uint8Array): number {
  let hash = 0x811c9dc5;
  for (let index = 0, end = bytes.length; index < end; index++) {
    hash = Math.imul(hash ^ (bytes[index] as number), 0x01000193);
  }
  return hash >>> 0;
}
