/** An RC4 cipher that takes a message chunk by chunk. Encrypting and decrypting are the same operation. */
export function createRc4(key: Uint8Array): (chunk: Uint8Array) => Uint8Array {
  const state = new Uint8Array(256);
  for (let i = 0; i < 256; i += 1) state[i] = i;
  for (let i = 0, j = 0; i < 256; i += 1) {
    const held = state[i]!;
    j = (j + held + key[i % key.length]!) & 255;
    state[i] = state[j]!;
    state[j] = held;
  }

  let position = { i: 0, j: 0 };
  return (chunk) => {
    const output = new Uint8Array(chunk.length);
    let { i, j } = position;
    for (let at = 0, { length } = chunk; at < length; at += 1) {
      i = (i + 1) & 255;
      const first = state[i]!;
      j = (j + first) & 255;
      const second = state[j]!;
      state[i] = second;
      state[j] = first;
      output[at] = chunk[at]! ^ state[(first + second) & 255]!;
    }
    position = { i, j };
    return output;
  };
}

export const rc4 = (key: Uint8Array, message: Uint8Array) => createRc4(key)(message);
