import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Toolbar, ToolbarItem } from '@/components/ui/toolbar';
import { Button } from '@/components/ui/button';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { space } from '@/constants/theme';
import { useLeaveGuard } from '@/hooks/use-leave-guard';
import { clamp } from '@/lib/utils/clamp';

import { EDITOR_MODES, type EditorMode } from './modes';
import { PageBar } from './page-bar';
import { PageEditor } from './page-editor';
import { SaveDialog } from './save-dialog';
import { useChanges } from './use-changes';
import type { EditSession } from './use-edit-session';
import { BLANK_FRAME, useEditorPage } from './use-editor-page';
import { usePageView } from './use-page-view';

interface WorkspaceProps {
  session: EditSession;
  firstMode: EditorMode;
  firstPage: number;
}

export function Workspace({ session, firstMode, firstPage }: WorkspaceProps) {
  const [mode, setMode] = useState(firstMode);
  const [pageNumber, setPageNumber] = useState(clamp(firstPage, 1, session.editable.pageCount));
  const page = useEditorPage(session, pageNumber);
  const changes = useChanges(setPageNumber);
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  const control = usePageView(page?.frame ?? BLANK_FRAME, isLandscape);
  const [isSaving, setIsSaving] = useState(false);
  const [savedPath, setSavedPath] = useState<string>();

  const hasChanges = changes.all.length > 0;
  const leaving = useLeaveGuard(hasChanges && !savedPath);
  // Only after the guard above has been lifted.
  useEffect(() => {
    if (savedPath) router.dismissTo({ pathname: '/viewer', params: { path: savedPath, page: pageNumber } });
  }, [savedPath, pageNumber]);

  const pageBar = page && (
    <PageBar
      page={page.number}
      pageCount={session.editable.pageCount}
      isInHeader={isLandscape}
      onGoTo={setPageNumber}
      onZoom={control.zoom}
    />
  );
  const modeTabs = (
    <Toolbar role="tablist">
      {EDITOR_MODES.map(({ mode: choice, icon, label }) => (
        <ToolbarItem
          key={choice}
          icon={icon}
          label={label}
          selected={choice === mode}
          onPress={() => setMode(choice)}
        />
      ))}
    </Toolbar>
  );

  return (
    <Screen
      title={session.file.name}
      titleIsName
      actions={
        <>
          {isLandscape && pageBar}
          <IconButton icon="undo" label="Undo" disabled={!changes.canUndo} onPress={changes.undo} />
          <IconButton icon="redo" label="Redo" disabled={!changes.canRedo} onPress={changes.redo} />
          <Button
            compact
            label="Save"
            disabled={!hasChanges}
            style={styles.save}
            onPress={() => setIsSaving(true)}
          />
        </>
      }
    >
      {!isLandscape && pageBar}
      {page && <PageEditor {...{ session, page, mode, changes, control, isLandscape, modeTabs }} />}
      {isSaving && !savedPath && (
        <SaveDialog
          session={session}
          ops={changes.all}
          onSaved={setSavedPath}
          onClose={() => setIsSaving(false)}
        />
      )}
      {leaving && (
        <ConfirmDialog
          danger
          title="Leave without saving?"
          message="Your changes to this PDF will be lost."
          confirmLabel="Leave"
          cancelLabel="Keep editing"
          onConfirm={leaving.leave}
          onCancel={leaving.stay}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ save: { marginRight: space.sm } });
