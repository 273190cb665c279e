import { useState } from 'react';

import { fileCount } from '@/components/bulk/wording';
import { Button, ButtonRow } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { ModalScreen } from '@/components/ui/modal-screen';
import { SectionHeading } from '@/components/ui/section-heading';
import { palette } from '@/constants/theme';
import { problemOf } from '@/lib/catalog/document';
import { ALL_FORMATS, CATEGORY_NAMES, FORMATS, type Category } from '@/lib/formats/format';
import { pickDocuments } from '@/platform/pickers';
import { showError } from '@/stores/notices';

import { CANNOT_OPEN, Row } from './row';
import { pathOf, Rows } from './rows';
import { SearchBar } from './search-bar';
import { SortButton } from './sort-button';
import { SortDialog } from './sort-dialog';
import { useDocuments, useNameMatches, useRanking } from './use-documents';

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
  const [isSorting, setIsSorting] = useState(false);
  const { documents, sort } = useDocuments({ category });
  const ranking = useRanking(query);
  const listKey = JSON.stringify([query, sort, ranking?.isBestMatch]);
  const { page, showMore } = useNameMatches(documents, query, ranking, listKey);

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
    <ModalScreen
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
      <SearchBar namesOnly query={query} onType={setQuery} />
      {page.length === 0 ? (
        <EmptyState
          icon="search-off"
          title={query.trim() === '' ? `No ${CATEGORY_NAMES[category]} files` : 'No matches'}
          message="Browse to pick a file from another place."
        />
      ) : (
        <Rows
          data={page}
          onEndReached={showMore}
          listKey={listKey}
          keyExtractor={pathOf}
          ListHeaderComponent={
            <SectionHeading label={ranking ? 'In names' : fileCount(documents.length)}>
              <SortButton isBestMatch={ranking?.isBestMatch} onPress={() => setIsSorting(true)} />
            </SectionHeading>
          }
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
      {isSorting && <SortDialog ranking={ranking} onClose={() => setIsSorting(false)} />}
    </ModalScreen>
  );
}
