import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { HistoryFilters } from './components/HistoryFilters';
import { HistoryRow } from './components/HistoryRow';
import type { HistoryItem } from './historyItems';
import { useHistoryQuery } from './hooks/useHistoryQuery';
import { EmptyState } from '@/components/EmptyState';
import { NoMeasurements } from '@/components/NoMeasurements';
import { QueryView } from '@/components/QueryView';
import { useFrequentScaleTypes } from '@/hooks/useFrequentScaleTypes';
import { TabLayout, TabScrollView } from '@/layouts/Tab.layout';
import type { TabScreenProps } from '@/navigation/routes';

const NO_FILTERS = { scaleType: undefined, unitLabels: undefined, epochDay: undefined };

/** FlashList renders a row again only if its item or this function changes. */
function renderRow({ item }: { item: HistoryItem }): ReactElement {
  return <HistoryRow item={item} />;
}

function FilteredHistory({ navigation, route }: TabScreenProps<'History'>): ReactNode {
  const { params = {} } = route;
  const { scaleType, unitLabels, epochDay } = params;
  const [searchText, setSearchText] = useState('');
  const noteQuery = searchText.trim();
  const dayRange = epochDay === undefined ? undefined : { firstDay: epochDay, lastDay: epochDay };
  const query = useHistoryQuery({ scaleType, unitLabels, dayRange, noteQuery });
  const isDiaryEmpty = useFrequentScaleTypes().data?.length === 0;
  const listRef = useRef<FlashListRef<HistoryItem>>(null);

  useEffect(() => listRef.current?.scrollToTop(), [scaleType, noteQuery]);

  function clearFilters(): void {
    setSearchText('');
    navigation.setParams(NO_FILTERS);
  }

  function loadNextPage(): void {
    if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
  }

  const emptyState = isDiaryEmpty ? (
    <NoMeasurements
      illustration="diary"
      title="No measurements recorded"
      message="Everything you record will be listed here, newest first."
    />
  ) : (
    <EmptyState
      illustration="search"
      title="No matching entries"
      message="Try another word or another scale."
      action={{ label: 'Clear filters', onPress: clearFilters }}
    />
  );

  return (
    <TabLayout
      title="History"
      headerContent={
        !isDiaryEmpty && (
          <HistoryFilters
            params={params}
            searchText={searchText}
            onParamsChange={navigation.setParams}
            onSearchTextChange={setSearchText}
          />
        )
      }
    >
      {query.data?.length && !query.isError ? (
        <FlashList
          ref={listRef}
          data={query.data}
          renderItem={renderRow}
          keyExtractor={(item) => item.key}
          getItemType={(item) => item.type}
          onEndReached={loadNextPage}
          onEndReachedThreshold={2}
          // By default the list would scroll to keep a newly saved measurement above the visible rows.
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 16 }}
        />
      ) : (
        <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
          <TabScrollView>
            <QueryView query={query}>{() => emptyState}</QueryView>
          </TabScrollView>
        </KeyboardAvoidingView>
      )}
    </TabLayout>
  );
}

/** A day opened from Trends starts with no search text, and lasts until the tab is pressed. */
export function HistoryScreen(props: TabScreenProps<'History'>): ReactNode {
  const { navigation, route } = props;
  const epochDay = route.params?.epochDay;

  useEffect(() => {
    if (epochDay === undefined) return;
    return navigation.addListener('tabPress', () => navigation.setParams(NO_FILTERS));
  }, [navigation, epochDay]);

  return <FilteredHistory key={epochDay} {...props} />;
}
