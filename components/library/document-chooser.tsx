import { useState } from 'react';
import { Modal } from 'react-native';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { NoticeBar } from '@/components/ui/notice-bar';
import { Screen } from '@/components/ui/screen';
import { useDocuments } from '@/hooks/use-documents';
import { problemOf } from '@/lib/catalog/document';
import { ALL_FORMATS, CATEGORY_NAMES, FORMATS, type Category } from '@/lib/formats/format';
import { pickDocuments } from '@/platform/pickers';
import { showError } from '@/stores/notices';

import { Row } from './row';
import { Rows } from './rows';
import { SearchBar } from './search-bar';

interface DocumentChooserProps {
  category: Category;
  multiple?: boolean;
  /** In the order they were tapped. Files from the system picker are temporary copies. */
  onChoose: (paths: string[]) => void;
  onCancel: () => void;
}

/** Covers the screen for as long as it is mounted: the listed files of one type, and the system picker. */
export function DocumentChooser({ category, multiple = false, onChoose, onCancel }: DocumentChooserProps) {
  const [typed, setTyped] = useState('');
  const [chosen, setChosen] = useState<string[]>([]);
  const { documents, showMore } = useDocuments({ category }, typed);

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
        title={`Choose ${multiple ? '' : 'a '}${CATEGORY_NAMES[category]} ${multiple ? 'files' : 'file'}`}
        onBack={onCancel}
        footer={
          chosen.length > 0 ? (
            <Button label={`Add ${chosen.length}`} onPress={() => onChoose(chosen)} />
          ) : (
            <Button
              look="outlined"
              icon="folder-open"
              label="Browse"
              description="Browse other places"
              onPress={browse}
            />
          )
        }
      >
        <SearchBar typed={typed} onType={setTyped} />
        {documents.length === 0 ? (
          <EmptyState
            icon="search-off"
            title="Nothing here"
            message="Browse to pick a file from another place."
          />
        ) : (
          <Rows
            data={documents}
            onEndReached={showMore}
            typed={typed}
            renderItem={({ item }) => (
              <Row
                file={item}
                type={category}
                typed={typed}
                cannotOpen={problemOf(item) !== null}
                onPress={() => tap(item.path)}
              >
                {multiple && (
                  <IconButton
                    icon={chosen.includes(item.path) ? 'check' : 'check-box-outline-blank'}
                    label={`Choose ${item.name}`}
                    selected={chosen.includes(item.path)}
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
