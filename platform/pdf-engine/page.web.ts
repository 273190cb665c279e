import type { LoadPage } from '@/lib/pdf/engine/connection';

import { enginePageAddress } from './page-address';

export const loadEnginePage: LoadPage = ({ onMessage, onLost }) => {
  const frame = Object.assign(document.createElement('iframe'), { hidden: true, title: 'PDF engine' });
  const listen = (event: MessageEvent<string>) =>
    event.source === frame.contentWindow && onMessage(event.data);
  window.addEventListener('message', listen);
  document.body.append(frame);
  enginePageAddress().then((address) => frame.contentWindow?.location.replace(address), onLost);

  return {
    post: (text) => frame.contentWindow?.postMessage(text, window.location.origin),
    remove() {
      window.removeEventListener('message', listen);
      frame.remove();
    },
  };
};
