import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Caption } from '@/components/ui/text';
import { border, palette, space, TOUCH_TARGET } from '@/constants/theme';
import { marksOn, runsOn, type Mark } from '@/lib/editor-state/changes';
import type { Tool } from '@/lib/editor-state/touches';
import { NO_TEXT_HERE } from '@/lib/pdf/edit/edit-op';
import { showNotice } from '@/stores/notices';

import { AnnotateBar, FIRST_PENS } from './annotate-bar';
import { EntryDialog, type Entry } from './entry-dialog';
import type { EditorMode } from './modes';
import { PageBar } from './page-bar';
import { PageCanvas, type PageActions } from './page-canvas';
import { SignBar } from './sign-bar';
import type { ChangeList } from './use-changes';
import type { EditSession } from './use-edit-session';
import { NO_CONTENT, type EditorPage } from './use-editor-page';
import { usePageView } from './use-page-view';

interface PageEditorProps {
  session: EditSession;
  page: EditorPage;
  mode: EditorMode;
  changes: ChangeList;
  onGoTo: (page: number) => void;
}

/** One page, and the controls of the mode. */
export function PageEditor({
  session,
  page: { number: page, frame, content },
  mode,
  changes,
  onGoTo,
}: PageEditorProps) {
  const control = usePageView(frame);
  const [annotating, setAnnotating] = useState<Tool>('pen');
  const [pens, setPens] = useState(FIRST_PENS);
  const [selectedKey, setSelectedKey] = useState<string>();
  const [entry, setEntry] = useState<Entry>();

  const tool = ({ edit: 'text', annotate: annotating, sign: 'sign' } as const)[mode];
  const marks = marksOn(page, content ?? NO_CONTENT, changes.all);
  const runs = runsOn(page, content ?? NO_CONTENT, changes.all);
  const selectable = { edit: 'textAdd', annotate: null, sign: 'signature' }[mode];
  const selected = marks.find(({ key, type }) => key === selectedKey && type === selectable);

  function put(mark: Mark) {
    changes.put(mark);
    setSelectedKey(mark.key);
  }
  const actions: PageActions = {
    put,
    remove: changes.remove,
    tapMark(mark) {
      setSelectedKey(mark.key);
      if (mark.type === 'note') setEntry({ kind: 'note', at: mark });
      if (mark.type === 'textAdd') setEntry({ kind: 'text', at: mark });
    },
    tapRun: (run) => (run.problem ? showNotice(run.problem) : setEntry({ kind: 'run', run })),
    tapPage(at) {
      if (selected) setSelectedKey(undefined);
      else if (tool === 'note') setEntry({ kind: 'note', at });
      else if (tool === 'text' && content) showNotice(NO_TEXT_HERE);
    },
  };

  return (
    <>
      <PageBar page={page} pageCount={session.editable.pageCount} onGoTo={onGoTo} onZoom={control.zoom} />
      <PageCanvas
        session={session}
        changes={changes.all}
        scene={{ tool, pens, page, frame, marks, runs, selected }}
        control={control}
        actions={actions}
      />
      <View style={styles.controls}>
        {mode === 'edit' && (
          <>
            <Caption numberOfLines={2} maxFontSizeMultiplier={1.3} style={styles.hint}>
              {selected ? 'Drag the box to move it.' : 'Tap text to change it.'}
            </Caption>
            <Button
              compact
              variant="outlined"
              icon="add"
              label="Add text"
              onPress={() => setEntry({ kind: 'text', at: control.focus })}
            />
          </>
        )}
        {mode === 'annotate' && (
          <AnnotateBar tool={tool} pens={pens} onTool={setAnnotating} onPens={setPens} />
        )}
        {mode === 'sign' && (
          <SignBar
            spot={{ page, frame, at: control.focus }}
            selected={selected}
            onPut={put}
            onRemove={changes.remove}
          />
        )}
      </View>
      {entry && (
        <EntryDialog
          pdf={session.editable}
          {...{ entry, page, frame }}
          onEditRun={changes.put}
          onPut={put}
          onRemove={changes.remove}
          onClose={() => setEntry(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  controls: {
    minHeight: TOUCH_TARGET + 2 * space.xs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderTopWidth: border.thin,
    borderTopColor: palette.hairline,
  },
  hint: { flex: 1, marginHorizontal: space.sm },
});
