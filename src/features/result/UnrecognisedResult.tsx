import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import Focus from 'lucide-react-native/icons/focus';
import SunDim from 'lucide-react-native/icons/sun-dim';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Scan } from '../../domain/collection';
import { usePack } from '../../hooks/PackProvider';
import { Card } from '../../ui/Card';
import { Divider } from '../../ui/Divider';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { EvidenceCard } from './EvidenceCard';
import { OutlinedPhoto } from './OutlinedPhoto';
import { UnmatchedActions } from './ResultFooter';

const MAX_PHOTO_WIDTH = 280;
const MAX_PHOTO_HEIGHT = 190;

export function UnrecognisedResult({
  scan,
  header,
}: {
  scan: Scan;
  header: ReactNode;
}): ReactElement {
  const { t } = useLingui();
  const { recordCount } = usePack().manifest;
  const scale = Math.min(MAX_PHOTO_HEIGHT / scan.photoHeight, MAX_PHOTO_WIDTH / scan.photoWidth);
  return (
    <Screen header={header} footer={<UnmatchedActions scanId={scan.id} />}>
      <View style={styles.introduction}>
        <OutlinedPhoto
          scan={scan}
          size={{ width: scan.photoWidth * scale, height: scan.photoHeight * scale }}
        />
        <Text role="heading" variant="title" isCentered>{t`No match in the catalogue`}</Text>
        <Text variant="caption" color="textSecondary" isCentered>
          {t`${plural(recordCount, { one: 'The catalogue covers # work.', other: 'The catalogue covers # works.' })} This scan is kept and checked again when it grows.`}
        </Text>
      </View>
      <Card isList>
        <ListRow glyph={Focus} title={t`Face the painting and fill the frame`} />
        <Divider />
        <ListRow glyph={SunDim} title={t`Step aside to avoid glare`} />
      </Card>
      <EvidenceCard scan={scan} isInitiallyExpanded={false} />
    </Screen>
  );
}

const styles = StyleSheet.create({ introduction: { alignItems: 'center', gap: spacing.md } });
