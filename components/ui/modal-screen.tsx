import type { ComponentProps } from 'react';
import { Modal } from 'react-native';

import { NoticeArea } from './notice-area';
import { Screen } from './screen';

/** A screen that covers the current one for as long as it is mounted. */
export function ModalScreen(props: ComponentProps<typeof Screen> & { onBack: () => void }) {
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={props.title}
      onRequestClose={props.onBack}
    >
      <NoticeArea>
        <Screen {...props} />
      </NoticeArea>
    </Modal>
  );
}
