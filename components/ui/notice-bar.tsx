import { StyleSheet, View } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { border, corner, hardShadow, palette, space } from '@/constants/theme';
import { dismissNotice, useNotices } from '@/stores/notices';

import { Button } from './button';
import { IconButton } from './icon-button';
import { Body } from './text';
import { useAnnouncement } from './use-announcement';

const NOTICE_MS = 4000;
const ERROR_MS = 8000;

export function NoticeBar() {
  const notice = useNotices((state) => state.notice);
  useAnnouncement(notice?.message);
  if (!notice) return null;
  const { id, message, isError, action } = notice;
  const act = () => {
    dismissNotice();
    action?.onPress();
  };
  // Paper's own buttons are under 48 dp, and with large text they squeeze the message into a strip.
  return (
    <Snackbar
      key={id}
      visible
      elevation={0}
      duration={isError || action ? ERROR_MS : NOTICE_MS}
      onDismiss={dismissNotice}
      style={[styles.bar, isError ? styles.error : styles.news]}
      contentStyle={styles.content}
    >
      <View style={styles.line}>
        <View style={styles.words}>
          <Body role="alert" size="md" maxFontSizeMultiplier={1.6} style={styles.message}>
            {message}
          </Body>
          {action && (
            <Button compact variant="plain" label={action.label} onPress={act} style={styles.action} />
          )}
        </View>
        <IconButton icon="close" label="Dismiss" onPress={dismissNotice} />
      </View>
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  bar: {
    alignSelf: 'center',
    width: '92%',
    maxWidth: 520,
    marginVertical: space.md,
    borderWidth: border.thick,
    borderRadius: corner.card,
    backgroundColor: palette.surfaceDeep,
  },
  news: { borderColor: palette.purple, ...hardShadow('purple') },
  error: { borderColor: palette.redDeep },
  content: { marginHorizontal: 0, marginVertical: 0 },
  line: { flexDirection: 'row', alignItems: 'center', paddingLeft: space.md },
  // The action moves below a message that needs the whole width.
  words: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  message: { flexGrow: 1, flexBasis: 160, maxWidth: '100%', paddingVertical: space.sm },
  action: { marginLeft: 'auto' },
});
