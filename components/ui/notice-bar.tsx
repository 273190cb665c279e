import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { border, corner, palette } from '@/constants/theme';
import { dismissNotice, useNotices } from '@/stores/notices';

import { Body } from './text';

const NOTICE_MS = 4000;
const ERROR_MS = 8000;

export function NoticeBar() {
  const notice = useNotices((state) => state.notice);
  if (!notice) return null;
  return (
    <Snackbar
      key={notice.id}
      visible
      elevation={0}
      duration={notice.isError || notice.action ? ERROR_MS : NOTICE_MS}
      action={notice.action && { ...notice.action, textColor: palette.cyan }}
      onDismiss={dismissNotice}
      onIconPress={dismissNotice}
      iconAccessibilityLabel="Dismiss"
      icon="close"
      style={[styles.bar, { borderColor: notice.isError ? palette.red : palette.blue }]}
    >
      <Body role="alert" size="md" color={palette.ground}>
        {notice.message}
      </Body>
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  bar: { borderWidth: border.thick, borderRadius: corner.control, backgroundColor: palette.text },
});
