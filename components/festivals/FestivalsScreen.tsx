import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { useLayout } from '@/components/ui/layout';
import { usePageStyle } from '@/components/ui/Page';
import { type Filter, rowsOf } from './agenda';
import { AgendaRow } from './AgendaRow';
import { FestivalsHeader } from './FestivalsHeader';
import { useAgenda } from './use-agenda';

export function FestivalsScreen(): ReactElement {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<Filter>('all');
  const columns = useLayout().tablet ? 2 : 1;
  const entries = useAgenda(filter);
  const rows = useMemo(() => rowsOf(entries, columns), [entries, columns]);
  return (
    <FlatList
      testID="festival-list"
      data={rows}
      renderItem={({ item }) => <AgendaRow row={item} columns={columns} />}
      initialNumToRender={5}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={usePageStyle({ underTabs: true })}
      ListHeaderComponent={<FestivalsHeader filter={filter} onFilter={setFilter} />}
      ListEmptyComponent={
        <EmptyState
          icon="calendar-outline"
          message={t('festivals.empty')}
          action={{ label: t('festivals.showAll'), onPress: () => setFilter('all') }}
        />
      }
    />
  );
}
