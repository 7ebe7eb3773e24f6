import { useLingui } from '@lingui/react/macro';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Landmark from 'lucide-react-native/icons/landmark';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useState, type ReactElement } from 'react';

import { MuseumPickerSheet } from '../../components/MuseumPickerSheet';
import { getMuseumName } from '../../domain/catalogue';
import type { MuseumSnapshot } from '../../domain/collection';
import { usePack } from '../../hooks/PackProvider';
import { useLocationFix } from '../../hooks/useLocationFix';
import { usePermission } from '../../hooks/usePermission';
import { setPickedMuseumId, usePickedMuseumId } from '../../store/pickedMuseum';
import { useAppStore } from '../../store/StoreProvider';
import { Icon } from '../../ui/Icon';
import { locateMuseum } from './locateMuseum';
import { ScannerChip } from './ScannerChip';

/** Shows the museum that a scan would be filed under, and lets the user pick one for the day. */
export function MuseumChip(): ReactElement {
  const { t, i18n } = useLingui();
  const store = useAppStore();
  const { manifest, database } = usePack();
  const pickedMuseumId = usePickedMuseumId();
  const fix = useLocationFix();
  const { requestPermission } = usePermission('location');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { data: museum } = useQuery({
    queryKey: ['currentMuseum', manifest.version, pickedMuseumId, fix],
    queryFn: () => locateMuseum(database, pickedMuseumId, fix),
    placeholderData: keepPreviousData,
  });

  async function pickMuseum(pickedMuseum: MuseumSnapshot | null): Promise<void> {
    await setPickedMuseumId(store, pickedMuseum?.id ?? null);
    if (!pickedMuseum) await requestPermission();
  }

  return (
    <>
      <ScannerChip
        label={museum ? getMuseumName(museum, i18n.locale) : t`Choose a museum`}
        leading={<Icon glyph={Landmark} size={16} />}
        trailing={<Icon glyph={ChevronDown} size={16} />}
        onPress={() => setIsPickerOpen(true)}
        testID="museum-chip"
      />
      {isPickerOpen && (
        <MuseumPickerSheet
          title={t`Where are you today?`}
          selectedId={pickedMuseumId}
          suggestedIds={pickedMuseumId === null ? [] : [pickedMuseumId]}
          origin={fix}
          noneOption={{ title: t`Use my location`, glyph: LocateFixed }}
          onSelect={pickMuseum}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
