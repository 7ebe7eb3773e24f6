import { useLingui } from '@lingui/react/macro';
import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';
import Landmark from 'lucide-react-native/icons/landmark';
import { useState, type ReactElement } from 'react';

import { getMuseumName } from '../domain/catalogue';
import type { MuseumSnapshot } from '../domain/collection';
import { getDistanceM } from '../domain/geo';
import type { Coordinates } from '../domain/types';
import { usePack } from '../hooks/PackProvider';
import { useDistanceFormatter } from '../hooks/useDistanceFormatter';
import type { Database } from '../pack/database';
import { listChecklistMuseums, listMapMuseums, type MapMuseum } from '../pack/map/mapMuseum';
import { listNearestMuseums } from '../pack/map/nearestMuseums';
import { searchMuseums } from '../pack/map/searchMuseums';
import { Card } from '../ui/Card';
import type { Glyph } from '../ui/Icon';
import { ChoiceRow } from '../ui/ListRow';
import { SaveErrorNotice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { SearchField } from '../ui/TextField';

const MAX_RESULT_COUNT = 6;

interface MuseumPickerSheetProps {
  title: string;
  selectedId: string | null;
  /** Listed first, in this order. */
  suggestedIds: string[];
  /** The museums nearest to this position follow the suggested ones. */
  origin: Coordinates | null;
  /** The row that selects no museum. */
  noneOption: { title: string; glyph: Glyph };
  /** The sheet closes when this resolves, and shows a save error when it rejects. */
  onSelect: (museum: MuseumSnapshot | null) => Promise<void>;
  onClose: () => void;
}

async function listSuggestions(
  database: Database,
  suggestedIds: string[],
  origin: Coordinates | null,
): Promise<MapMuseum[]> {
  const suggested = await listMapMuseums(database, suggestedIds);
  suggested.sort(
    (first, second) => suggestedIds.indexOf(first.id) - suggestedIds.indexOf(second.id),
  );
  const others = origin
    ? await listNearestMuseums(database, origin, MAX_RESULT_COUNT)
    : await listChecklistMuseums(database);
  return [...suggested, ...others.filter(({ id }) => !suggestedIds.includes(id))].slice(
    0,
    MAX_RESULT_COUNT,
  );
}

export function MuseumPickerSheet({
  title,
  selectedId,
  suggestedIds,
  origin,
  noneOption,
  onSelect,
  onClose,
}: MuseumPickerSheetProps): ReactElement {
  const { t, i18n } = useLingui();
  const { manifest, database } = usePack();
  const formatDistance = useDistanceFormatter();
  const [searchText, setSearchText] = useState('');
  const isSearching = searchText.trim() !== '';
  const selection = useMutation({ mutationFn: onSelect, onSuccess: onClose });
  const { data: museums } = useQuery({
    queryKey: ['museumChoices', manifest.version, searchText, suggestedIds, origin],
    queryFn: () =>
      isSearching
        ? searchMuseums(database, searchText, MAX_RESULT_COUNT)
        : listSuggestions(database, suggestedIds, origin),
    placeholderData: keepPreviousData,
  });

  return (
    <Sheet title={title} onClose={onClose}>
      <SearchField label={t`Search museums`} value={searchText} onChangeText={setSearchText} />
      {selection.isError && <SaveErrorNotice />}
      {isSearching && museums?.length === 0 && (
        <Text color="textSecondary" isCentered>{t`No museums found`}</Text>
      )}
      <Card isList role="radiogroup" aria-label={title}>
        {museums?.map((museum) => (
          <ChoiceRow
            key={museum.id}
            role="radio"
            glyph={Landmark}
            title={getMuseumName(museum, i18n.locale)}
            subtitle={[museum.cityName, origin && formatDistance(getDistanceM(origin, museum))]
              .filter(Boolean)
              .join(' · ')}
            isChecked={museum.id === selectedId}
            onPress={() => selection.mutate(museum)}
          />
        ))}
        <ChoiceRow
          role="radio"
          {...noneOption}
          isChecked={selectedId === null}
          onPress={() => selection.mutate(null)}
        />
      </Card>
    </Sheet>
  );
}
