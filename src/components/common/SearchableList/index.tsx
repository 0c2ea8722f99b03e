import { type ComponentType, type ReactNode, useCallback, useMemo, useRef, useState } from 'react';

import { useListSelection } from 'src/hooks/useAppNavigation';
import { useLocalizer } from 'src/hooks/useLocalizer';

import { CardList } from '../CardList';
import { FilterChips } from '../FilterChips';
import { MissingRightBanner } from '../MissingRightBanner';
import { NoMatchesNotice } from '../Notice';
import { Panes } from '../Panes';
import { PartStatus, useHasRecords } from '../PartStatus';
import { useRefreshControl } from '../ScrollPage';
import { SearchField, type SearchFieldHandle } from '../SearchField';
import { countMatches, type ListFilter, searchItems } from './viewModel';

const TAB_BY_PART = { containers: 'Containers', vms: 'Vms' } as const;

export interface RecordRowProps<Item> {
  item: Item;
  isSelected: boolean;
  onSelect(name: string): void;
}

interface SearchableListProps<Item> {
  part: keyof typeof TAB_BY_PART;
  items: Item[];
  /** The first is the default. */
  filters: [ListFilter<Item>, ...ListFilter<Item>[]];
  searchLabel: string;
  getSearchText(item: Item): string;
  RowComponent: ComponentType<RecordRowProps<Item>>;
  DetailComponent: ComponentType<{ name: string }>;
  emptyNotice: ReactNode;
  /** Above the rows, unless the detail pane, which says the same, is beside them. */
  banner?: ReactNode;
}

function getName(item: { name: string }): string {
  return item.name;
}

/** The Containers and VMs tabs: search, filter chips and cards by name, beside a detail on a tablet. */
export function SearchableList<Item extends { name: string }>(props: SearchableListProps<Item>) {
  const { part, items, filters, searchLabel, getSearchText, RowComponent, DetailComponent } = props;
  const { format } = useLocalizer();
  const hasRecords = useHasRecords(part);
  const [query, setQuery] = useState('');
  const [filterValue, setFilterValue] = useState(filters[0].value);
  const filter = filters.find(each => each.value === filterValue) ?? filters[0];
  const searchField = useRef<SearchFieldHandle>(null);

  const sortedItems = useMemo(
    () =>
      hasRecords
        ? [...items].sort((first, second) => format.compareNames(first.name, second.name))
        : [],
    [items, hasRecords, format],
  );
  const foundItems = useMemo(
    () => searchItems(sortedItems, query, getSearchText),
    [sortedItems, query, getSearchText],
  );
  const visibleItems = useMemo(() => foundItems.filter(filter.matches), [foundItems, filter]);
  const hasItems = sortedItems.length > 0;

  const { selectedName, selectName } = useListSelection(TAB_BY_PART[part], sortedItems[0]?.name);
  const renderItem = useCallback(
    (item: Item) => (
      <RowComponent item={item} isSelected={item.name === selectedName} onSelect={selectName} />
    ),
    [RowComponent, selectedName, selectName],
  );

  function clearSearchAndFilter() {
    searchField.current?.clear();
    setFilterValue(filters[0].value);
  }

  const header = (
    <>
      {hasItems && (
        <FilterChips
          options={countMatches(foundItems, filters)}
          selectedValue={filter.value}
          onSelect={setFilterValue}
        />
      )}
      <PartStatus part={part} skeleton={{ body: 'cards' }} />
      {hasItems && <MissingRightBanner resource={part} />}
      {hasItems && !selectedName && props.banner}
      {hasRecords && !hasItems && props.emptyNotice}
      {hasItems && visibleItems.length === 0 && <NoMatchesNotice onClear={clearSearchAndFilter} />}
    </>
  );
  return (
    <Panes
      detail={
        hasItems && selectedName && <DetailComponent key={selectedName} name={selectedName} />
      }
    >
      {hasItems && (
        // Outside the list, where a change of rows cannot dismiss the keyboard.
        <SearchField ref={searchField} label={searchLabel} onChange={setQuery} />
      )}
      <CardList
        items={visibleItems}
        getKey={getName}
        renderItem={renderItem}
        header={header}
        scrollResetKey={query}
        refreshControl={useRefreshControl()}
      />
    </Panes>
  );
}
