import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { useIsChoosing } from '@/components/bulk/use-is-choosing';
import { SectionHeading } from '@/components/ui/section-heading';
import { useAnnouncement } from '@/components/ui/use-announcement';
import type { IndexedDocument } from '@/lib/catalog/document';
import type { ListItem } from '@/lib/lists/list-items';
import { tick } from '@/platform/haptics';
import { startChoosing } from '@/stores/selection';

import { EmptyList } from './empty-list';
import { FileMenu } from './file-menu';
import { FileRow } from './file-row';
import { Rows } from './rows';
import { SortButton } from './sort-button';
import { SortDialog } from './sort-dialog';
import { SourceChips } from './source-chips';
import { useList, type ListOptions } from './use-list';
import { usePullToRefresh } from './use-pull-to-refresh';

interface FileListProps extends Omit<ListOptions, 'isChoosing'> {
  onSource: (id: string | undefined) => void;
  /** Scrolls away with the rows. */
  banner?: ReactNode;
}

const keyOf = ({ key }: ListItem<unknown>) => key;
const kindOf = ({ kind }: ListItem<unknown>) => kind;

/** The last query whose finished search left the list empty, so that "No matches" does not blink with each letter. */
function useEmptyFor(query: string, isEmpty: boolean, isSearching: boolean): string | null {
  const [emptyFor, setEmptyFor] = useState<string | null>(null);
  const now = isEmpty ? query : null;
  if (!isSearching && now !== emptyFor) setEmptyFor(now);
  return isSearching ? emptyFor : now;
}

const summaryOf = (items: ListItem<unknown>[]) =>
  items.flatMap((item) => (item.kind === 'heading' ? item.label() : [])).join('. ') || 'No matches';

export function FileList({ filter, query, source, onSource, banner }: FileListProps) {
  const isChoosing = useIsChoosing();
  const list = useList({ filter, query, source, isChoosing });
  const { items, ranking, sources, chosenSource } = list;
  const [menuFor, setMenuFor] = useState<IndexedDocument | null>(null);
  const [isSorting, setIsSorting] = useState(false);
  const refreshControl = usePullToRefresh();
  const isFavorites = filter.favoritesOnly ?? false;
  const emptyFor = useEmptyFor(query, items.length === 0, list.isSearchingInside);
  const isFocused = useIsFocused();
  useAnnouncement(isFocused && ranking && !list.isSearchingInside ? summaryOf(items) : undefined);

  const choose = (first: IndexedDocument) => {
    tick();
    Keyboard.dismiss();
    startChoosing(list.findAll(), first);
  };

  const header = isChoosing ? null : (
    <>
      {banner}
      {sources.length > 0 && (
        <SourceChips
          sources={sources}
          count={list.count}
          showsCounts={!ranking}
          chosenId={chosenSource?.id}
          onChoose={onSource}
        />
      )}
    </>
  );

  const renderItem = ({ item }: { item: (typeof items)[number] }) => {
    if (item.kind === 'heading') {
      const isFirst = item === items[0];
      return (
        <SectionHeading label={item.label()} plain={isFirst && items[1]?.kind === 'heading'}>
          {isFirst && !isChoosing && (
            <SortButton isBestMatch={ranking?.isBestMatch} onPress={() => setIsSorting(true)} />
          )}
        </SectionHeading>
      );
    }
    return (
      <FileRow
        document={item.document}
        query={query}
        match={item.match}
        isUnderDate={!ranking && list.sort.key === 'modified'}
        isInFavorites={isFavorites}
        isChoosing={isChoosing}
        onMenu={setMenuFor}
        onChoose={choose}
      />
    );
  };

  return (
    <>
      {items.length === 0 ? (
        <>
          {header}
          {emptyFor !== null && (
            <EmptyList
              filter={filter}
              query={emptyFor}
              source={chosenSource}
              refreshControl={refreshControl}
            />
          )}
        </>
      ) : (
        <Rows
          data={items}
          listKey={list.listKey}
          keyExtractor={keyOf}
          getItemType={kindOf}
          renderItem={renderItem}
          ListHeaderComponent={header}
          onEndReached={list.showMore}
          refreshControl={refreshControl}
        />
      )}
      {menuFor && (
        <FileMenu
          document={menuFor}
          list={{ isFavorites, onChoose: () => choose(menuFor) }}
          onClose={() => setMenuFor(null)}
        />
      )}
      {isSorting && <SortDialog ranking={ranking} onClose={() => setIsSorting(false)} />}
    </>
  );
}
