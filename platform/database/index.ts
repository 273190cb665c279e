export { databases } from './databases';
