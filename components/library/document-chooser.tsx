import { useState } from 'react';
import { Modal } from 'react-native';

import { Button, ButtonRow } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { NoticeBar } from '@/components/ui/notice-bar';
import { Screen } from '@/components/ui/screen';
import { palette } from '@/constants/theme';
import { problemOf } from '@/lib/catalog/document';
import { ALL_FORMATS, CATEGORY_NAMES, FORMATS, type Category } from '@/lib/formats/format';
import { pickDocuments } from '@/platform/pickers';
import { showError } from '@/stores/notices';

import { CANNOT_OPEN, Row } from './row';
import { Rows } from './rows';
import { SearchBar } from './search-bar';
import { useDocuments } from './use-documents';

interface DocumentChooserProps {
  category: Category;
  multiple?: boolean;
  /** In the order they were tapped. Files from the system picker are temporary copies. */
  onChoose: (paths: string[]) => void;
  onCancel: () => void;
}

/** Covers the screen for as long as it is mounted: the listed files of one type, and the system picker. */
export function DocumentChooser({ category, multiple = false, onChoose, onCancel }: DocumentChooserProps) {
  const [query, setQuery] = useState('');
  const [chosen, setChosen] = useState<string[]>([]);
  const { documents, showMore } = useDocuments({ category }, query);

  const tap = (path: string) => {
    if (multiple)
      setChosen(chosen.includes(path) ? chosen.filter((each) => each !== path) : [...chosen, path]);
    else onChoose([path]);
  };
  const browse = () => {
    const formats = ALL_FORMATS.filter((format) => FORMATS[format].category === category);
    pickDocuments(formats, { multiple }).then(
      (paths) => paths.length > 0 && onChoose([...chosen, ...paths]),
      showError,
    );
  };

  return (
    <Modal statusBarTranslucent navigationBarTranslucent aria-label="Choose files" onRequestClose={onCancel}>
      <Screen
        title={
          multiple ? `Choose ${CATEGORY_NAMES[category]} files` : `Choose a ${CATEGORY_NAMES[category]} file`
        }
        onBack={onCancel}
        footer={
          <ButtonRow>
            <Button
              variant="outlined"
              icon={chosen.length > 0 ? undefined : 'folder-open'}
              label="Browse"
              description="Browse other places"
              onPress={browse}
            />
            {chosen.length > 0 && <Button label={`Add ${chosen.length}`} onPress={() => onChoose(chosen)} />}
          </ButtonRow>
        }
      >
        <SearchBar query={query} onType={setQuery} />
        {documents.length === 0 ? (
          <EmptyState
            icon="search-off"
            title={query.trim() === '' ? `No ${CATEGORY_NAMES[category]} files` : 'No matches'}
            message="Browse to pick a file from another place."
          />
        ) : (
          <Rows
            data={documents}
            onEndReached={showMore}
            query={query}
            renderItem={({ item }) => (
              <Row
                file={item}
                type={category}
                query={query}
                badge={problemOf(item) ? CANNOT_OPEN : undefined}
                onPress={() => tap(item.path)}
              >
                {multiple && (
                  <IconButton
                    icon={chosen.includes(item.path) ? 'check-box' : 'check-box-outline-blank'}
                    label={`Choose ${item.name}`}
                    color={palette.blueDeep}
                    checked={chosen.includes(item.path)}
                    onPress={() => tap(item.path)}
                  />
                )}
              </Row>
            )}
          />
        )}
      </Screen>
      <NoticeBar />
    </Modal>
  );
}
