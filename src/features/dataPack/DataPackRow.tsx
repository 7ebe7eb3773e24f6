import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import Database from 'lucide-react-native/icons/database';
import type { ReactElement } from 'react';

import { usePack, usePackUpdate } from '../../hooks/PackProvider';
import { getPackByteCount } from '../../pack/manifest';
import { ListRow } from '../../ui/ListRow';
import { useByteCountFormatter, useUpdateText } from './useUpdateText';

export function DataPackRow(): ReactElement {
  const { t } = useLingui();
  const navigation = useNavigation();
  const { manifest } = usePack();
  const updateText = useUpdateText(usePackUpdate().state);
  const formatByteCount = useByteCountFormatter();
  return (
    <ListRow
      glyph={Database}
      title={t`Data pack`}
      subtitle={updateText?.title ?? formatByteCount(getPackByteCount(manifest))}
      onPress={() => navigation.navigate('DataPack')}
    />
  );
}
