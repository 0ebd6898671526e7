/** Returns the text of a `ByteSource`. */
export function readText({ chunks }) {
  return Buffer.concat([...chunks]).toString();
}
