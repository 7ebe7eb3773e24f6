import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Hash from 'lucide-react-native/icons/hash';
import Landmark from 'lucide-react-native/icons/landmark';
import Paintbrush from 'lucide-react-native/icons/paintbrush';
import Ruler from 'lucide-react-native/icons/ruler';
import type { ReactElement } from 'react';

import type { ArtRecord, RecordSource } from '../../domain/catalogue';
import type { RecordSnapshot } from '../../domain/collection';
import { getWebsiteUrl } from '../../domain/website';
import { useMuseumName } from '../../hooks/useDisplayNames';
import { isolateText } from '../../i18n/isolateText';
import { useServices } from '../../services/services';
import { Card } from '../../ui/Card';
import type { Glyph } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';
import { Section } from '../../ui/Section';

/** A snapshot has only the fields that a find stores. */
export type DisplayedRecord = RecordSnapshot & Partial<ArtRecord>;

const SOURCE_HOSTS: Record<RecordSource, string> = {
  met: 'metmuseum.org',
  aic: 'artic.edu',
  wikidata: 'wikidata.org',
};

interface DetailRowProps {
  glyph: Glyph;
  name: string;
  value: string | null | undefined;
  onPress?: () => void;
}

function DetailRow({ glyph, name, value, onPress }: DetailRowProps): ReactElement | null {
  if (!value) return null;
  return <ListRow glyph={glyph} title={isolateText(value)} subtitle={name} onPress={onPress} />;
}

export function RecordDetails({ record }: { record: DisplayedRecord }): ReactElement {
  const { t } = useLingui();
  const navigation = useNavigation();
  const { links } = useServices();
  const openLink = useMutation({ mutationFn: (url: string) => links.openUrl(url) });
  const { museumId, accessionNumber, source } = record;
  const recordUrl = getWebsiteUrl(record.recordUrl ?? null);
  const museumName = useMuseumName(museumId, record.museumName ?? null);
  return (
    <Section title={t`Museum record`}>
      <Card isList>
        <DetailRow
          glyph={Landmark}
          name={t`Holding museum`}
          value={museumName}
          onPress={() => navigation.navigate('MuseumDetail', { museumId })}
        />
        <DetailRow glyph={Hash} name={t`Accession number`} value={accessionNumber} />
        {!accessionNumber && <ListRow glyph={Hash} title={t`Accession number not published`} />}
        <DetailRow
          glyph={Paintbrush}
          name={t({ message: 'Medium', comment: 'Materials of a painting, as "Oil on canvas"' })}
          value={record.medium}
        />
        <DetailRow glyph={Ruler} name={t`Dimensions`} value={record.dimensions} />
        <DetailRow
          glyph={ExternalLink}
          name={t`Source`}
          value={source && SOURCE_HOSTS[source]}
          onPress={recordUrl ? () => openLink.mutate(recordUrl) : undefined}
        />
      </Card>
      {openLink.isError && <Notice tone="danger" title={t`Couldn't open the link`} />}
    </Section>
  );
}
