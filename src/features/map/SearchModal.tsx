import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import Building from 'lucide-react-native/icons/building';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ComponentProps, type ReactElement, useRef, useState } from 'react';
import { FlatList, KeyboardAvoidingView, Modal, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LoadErrorState } from '../../components/LoadErrorState';
import { getDistanceM } from '../../domain/geo';
import type { Coordinates } from '../../domain/types';
import { usePack } from '../../hooks/PackProvider';
import type { MapCity } from '../../pack/map/cities';
import type { MapMuseum } from '../../pack/map/mapMuseum';
import { createThemedStyles } from '../../ui/createThemedStyles';
import { EmptyState } from '../../ui/EmptyState';
import { IconButton } from '../../ui/IconButton';
import { SearchField } from '../../ui/TextField';
import { spacing } from '../../ui/tokens';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { readSearchResults } from './mapQueries';
import { MuseumRow, PlaceRow } from './MuseumRow';

interface SearchModalProps {
  fix: Coordinates | null;
  onMuseumPress: (museum: MapMuseum) => void;
  onCityPress: (city: MapCity) => void;
  onClose: () => void;
}

export function SearchModal(props: SearchModalProps): ReactElement {
  const { fix, onMuseumPress, onCityPress, onClose } = props;
  const { t } = useLingui();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { manifest, database } = usePack();
  const inputRef: ComponentProps<typeof SearchField>['ref'] = useRef(null);
  const [text, setText] = useState('');
  const trimmedText = text.trim();
  const { data, isError, refetch } = useQuery({
    queryKey: ['map', 'search', manifest.version, trimmedText],
    queryFn: () => readSearchResults(database, trimmedText),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  const { cities = [], museums = [] } = data ?? {};
  const hasNoResults = Boolean(data?.text) && cities.length + museums.length === 0;
  useAnnouncement(hasNoResults ? t`No museums found` : null);

  function renderEmptyState(): ReactElement | null {
    if (isError) return <LoadErrorState onRetry={refetch} />;
    if (cities.length > 0) return null;
    return hasNoResults ? (
      <EmptyState
        glyph={SearchX}
        title={t`No museums found`}
        message={t`Check the spelling, or try the museum's local name.`}
      />
    ) : (
      <EmptyState
        glyph={Search}
        title={t`Search museums`}
        message={t`Type a museum or a city. Search works with no signal.`}
      />
    );
  }

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={t`Search museums`}
      animationType={useReducedMotion() ? 'none' : 'fade'}
      onRequestClose={onClose}
      // On Android, `autoFocus` runs before the modal's window can show the keyboard.
      onShow={() => inputRef.current?.focus()}
    >
      <KeyboardAvoidingView
        behavior="padding"
        onAccessibilityEscape={onClose}
        style={[styles.screen, { paddingTop: insets.top + spacing.sm }]}
      >
        <View style={styles.header}>
          <IconButton label={t`Back`} glyph={ChevronLeft} onPress={onClose} />
          <SearchField
            ref={inputRef}
            label={t`Search museums`}
            value={text}
            onChangeText={setText}
            style={styles.field}
          />
        </View>
        <FlatList
          data={museums}
          keyExtractor={({ id }) => id}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          windowSize={3}
          contentContainerStyle={[styles.results, { paddingBottom: insets.bottom }]}
          ListHeaderComponent={
            <>
              {cities.map((city) => {
                const { id, name, museumCount } = city;
                return (
                  <PlaceRow
                    key={id}
                    glyph={Building}
                    name={name}
                    details={[plural(museumCount, { one: '# museum', other: '# museums' })]}
                    onPress={() => onCityPress(city)}
                  />
                );
              })}
            </>
          }
          renderItem={({ item }) => (
            <MuseumRow
              museum={item}
              distanceM={fix ? getDistanceM(fix, item) : undefined}
              onPress={onMuseumPress}
            />
          )}
          ListEmptyComponent={<View style={styles.emptyState}>{renderEmptyState()}</View>}
        />
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: spacing.xs,
    paddingEnd: spacing.margin,
    paddingBottom: spacing.sm,
  },
  field: { flex: 1 },
  results: { flexGrow: 1 },
  emptyState: { padding: spacing.margin },
}));
