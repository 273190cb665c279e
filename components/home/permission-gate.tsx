import { router, useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, ButtonRow } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Ground } from '@/components/ui/screen';
import { space } from '@/constants/theme';
import { isKind } from '@/lib/utils/errors';
import { accessRequests } from '@/platform/access-requests';
import type { AccessRequest } from '@/platform/types';
import { refreshLibrary } from '@/services/launch';
import { pickAndOpenFile } from '@/services/open-file';
import { showError } from '@/stores/notices';
import { enterLimitedMode, refreshAccess, useSettings } from '@/stores/settings';

const goHome = () => router.dismissTo('/all');

async function ask(request: AccessRequest): Promise<void> {
  const failure = await request.ask().catch((error: unknown) => error);
  if (isKind(failure, 'cancelled')) return;
  if (failure) showError(failure);
  await ((await refreshAccess()) ? refreshLibrary() : goOnLimited());
}

async function goOnLimited(): Promise<void> {
  await enterLimitedMode();
  goHome();
}

export function PermissionGate() {
  const isGranted = useSettings((settings) => settings.permission === 'granted');
  // Watching the grant itself covers one given in the system's settings, with no tap here.
  useFocusEffect(useCallback(() => (isGranted ? goHome() : undefined), [isGranted]));

  return (
    <Ground>
      <EmptyState large icon="folder-open" title="Find every document" message={accessRequests.explanation} />
      <View style={styles.choices}>
        <ButtonRow>
          {accessRequests.requests.map((request) => (
            <Button
              key={request.label}
              label={request.label}
              onPress={() => ask(request)}
              style={styles.choice}
            />
          ))}
          <Button
            variant="outlined"
            label="Pick a file instead"
            onPress={() => goOnLimited().then(pickAndOpenFile)}
            style={styles.choice}
          />
        </ButtonRow>
      </View>
    </Ground>
  );
}

const styles = StyleSheet.create({
  choices: { padding: space.md, paddingBottom: space.lg },
  // Wide enough that an upright phone stacks them.
  choice: { flexBasis: 220 },
});
