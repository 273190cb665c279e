import { shownText } from './excel';

export default ({ bytes, format }) => shownText(bytes, format);
