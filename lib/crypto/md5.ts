// Only for file formats whose encryption prescribes it.
export { md5 } from '@noble/hashes/legacy';
