import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BottomBar } from '@/components/ui/notice-area';
import { border, palette, space, TOUCH_TARGET } from '@/constants/theme';
import {
  annotationsOn,
  fieldChange,
  fieldsOn,
  runsOn,
  toggledValue,
  type Annotation,
} from '@/lib/editor-state/changes';
import type { Tool } from '@/lib/editor-state/touches';
import { showNotice } from '@/stores/notices';

import { AnnotateBar, FIRST_PENS } from './annotate-bar';
import { EditBar } from './edit-bar';
import { EntryDialog, type Entry } from './entry-dialog';
import type { EditorMode } from './modes';
import { PageCanvas, type PageActions } from './page-canvas';
import { SignBar } from './sign-bar';
import type { ChangeList } from './use-changes';
import type { EditSession } from './use-edit-session';
import { NO_CONTENT, type EditorPage } from './use-editor-page';
import type { PageViewControl } from './use-page-view';

const SIDE_PANEL_WIDTH = 208;

const CANNOT_ERASE = {
  otherMarkup: 'The eraser takes only strokes drawn in this app, so it leaves this mark.',
  annotation: 'The eraser takes only strokes. Tap a note, added text or a signature to delete it.',
};

interface PageEditorProps {
  session: EditSession;
  page: EditorPage;
  mode: EditorMode;
  changes: ChangeList;
  control: PageViewControl;
  /** The controls are then beside the page, and otherwise below it. */
  isLandscape: boolean;
  modeTabs: ReactNode;
}

/** One page, and the controls of the mode. */
export function PageEditor({ session, mode, changes, control, isLandscape, ...props }: PageEditorProps) {
  const { number: page, frame, content: loaded } = props.page;
  const [annotating, setAnnotating] = useState<Tool>('pen');
  const [isPlacing, setIsPlacing] = useState(false);
  const [pens, setPens] = useState(FIRST_PENS);
  const [selectedKey, setSelectedKey] = useState<string>();
  const [entry, setEntry] = useState<Entry>();
  if (isPlacing && mode !== 'edit') setIsPlacing(false);

  const tool = ({ edit: isPlacing ? 'place-text' : 'text', annotate: annotating, sign: 'sign' } as const)[
    mode
  ];
  const content = loaded ?? NO_CONTENT;
  const annotations = annotationsOn(page, content, changes.all);
  const runs = runsOn(page, content, changes.all);
  const fields = fieldsOn(content, changes.all);
  const selectable = { edit: 'textAdd', annotate: null, sign: 'signature' }[mode];
  const selected = annotations.find(({ key, type }) => key === selectedKey && type === selectable);

  function put(annotation: Annotation) {
    changes.put(annotation);
    setSelectedKey(annotation.key);
  }
  const actions: PageActions = {
    put,
    remove: changes.remove,
    cannotErase: (what) => showNotice(CANNOT_ERASE[what]),
    tapAnnotation(annotation) {
      setSelectedKey(annotation.key);
      if (annotation.type === 'note') setEntry({ kind: 'note', at: annotation });
      if (annotation.type === 'textAdd') setEntry({ kind: 'text', at: annotation });
    },
    tapRun: (run) => (run.problem ? showNotice(run.problem) : setEntry({ kind: 'run', run })),
    tapField(field) {
      if (field.problem) showNotice(field.problem);
      else if (field.onState === undefined) setEntry({ kind: 'field', field });
      else if (toggledValue(field) !== field.value)
        changes.put(fieldChange(page, field, toggledValue(field)));
    },
    tapPage(at) {
      setSelectedKey(undefined);
      if (at.x < 0 || at.y < 0 || at.x > frame.width || at.y > frame.height) return;
      setIsPlacing(false);
      if (tool === 'note') setEntry({ kind: 'note', at });
      // Until the page is read, the tap may have been meant for its text or a field.
      else if (tool === 'place-text' || (tool === 'text' && loaded)) setEntry({ kind: 'text', at });
    },
  };

  return (
    <View style={[styles.editor, isLandscape && styles.sideBySide]}>
      <PageCanvas
        session={session}
        changes={changes.all}
        scene={{
          tool,
          pens,
          page,
          frame,
          annotations,
          runs,
          fields,
          otherMarkup: content.otherMarkup,
          selected,
        }}
        control={control}
        actions={actions}
      />
      <View style={isLandscape && styles.sidePanel}>
        <BottomBar style={[styles.controls, isLandscape ? styles.wrapped : styles.ruled]}>
          {mode === 'edit' && (
            <EditBar
              isPlacing={isPlacing}
              hasSelection={!!selected}
              hasFields={fields.length > 0}
              onPlacing={setIsPlacing}
            />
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
        </BottomBar>
        {props.modeTabs}
      </View>
      {entry && (
        <EntryDialog
          pdf={session.editable}
          {...{ entry, page, frame }}
          hasPageText={!loaded || runs.length + fields.length > 0}
          onChange={changes.put}
          onPut={put}
          onRemove={changes.remove}
          onClose={() => setEntry(undefined)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { flex: 1 },
  sideBySide: { flexDirection: 'row' },
  sidePanel: {
    width: SIDE_PANEL_WIDTH,
    justifyContent: 'space-between',
    borderLeftWidth: border.thin,
    borderLeftColor: palette.hairline,
  },
  controls: {
    minHeight: TOUCH_TARGET + 2 * space.xs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: space.xs,
  },
  ruled: { borderTopWidth: border.thin, borderTopColor: palette.hairline },
  wrapped: { flexWrap: 'wrap', gap: space.sm },
});
