/**
 * Returns a buffer that holds exactly the bytes of `view`, copying only when it must. The native
 * builds of Skia and TFLite read a view's whole buffer and ignore its offset and length.
 */
export function toExactBuffer(view: ArrayBufferView): ArrayBuffer {
  const { buffer, byteOffset, byteLength } = view;
  if (buffer instanceof ArrayBuffer && byteLength === buffer.byteLength) return buffer;
  return new Uint8Array(buffer, byteOffset, byteLength).slice().buffer;
}
