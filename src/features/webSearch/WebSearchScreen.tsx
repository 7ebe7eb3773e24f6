import { useLingui } from '@lingui/react/macro';
import { Image } from 'expo-image';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Globe from 'lucide-react-native/icons/globe';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AiConsentSheet } from '../../components/AiConsentSheet';
import { AiRequestNotice } from '../../components/AiRequestNotice';
import { GateCaption } from '../../components/GateCaption';
import { ReportAnswerButton } from '../../components/ReportAnswerButton';
import type { Scan } from '../../domain/collection';
import type { ScreenProps } from '../../navigation/routes';
import type { DescribePhotoReply } from '../../services/aiProtocol';
import { useScan } from '../../store/finds';
import { usePhotoUri } from '../../store/photos';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Header } from '../../ui/Header';
import { ListRow } from '../../ui/ListRow';
import { Loading } from '../../ui/Loading';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { useWebSearch } from './useWebSearch';

function PhotoDescription({ description, searchQuery }: DescribePhotoReply): ReactElement {
  const { t } = useLingui();
  return (
    <Section title={t`AI answer, may contain mistakes`}>
      <Text selectable>{description}</Text>
      <Card isList>
        <ListRow glyph={Search} title={searchQuery} />
      </Card>
      <ReportAnswerButton paragraphs={[description, searchQuery]} />
    </Section>
  );
}

function PhotoSearch({ title, scan }: { title: string; scan: Scan }): ReactElement {
  const { t } = useLingui();
  const photoUri = usePhotoUri(scan);
  const { request, reply, openSearch, hasLinkError } = useWebSearch(scan);

  const footer = reply ? (
    <Button
      label={t`Open in browser`}
      glyph={ExternalLink}
      onPress={() => openSearch(reply.searchQuery)}
    />
  ) : (
    <>
      <Button
        label={title}
        glyph={Globe}
        isDisabled={request.isPending || !request.isConnected}
        onPress={() => request.start()}
      />
      <GateCaption status={request.gateStatus} />
    </>
  );

  return (
    <Screen header={<Header title={title} />} footer={footer}>
      <AiRequestNotice request={request} refusalMessage={t`The photo needs to show an artwork.`} />
      {hasLinkError && <Notice tone="danger" title={t`Couldn't open the link`} />}
      <Image
        accessible
        accessibilityLabel={t`Your photo`}
        source={photoUri}
        // No disk cache: a copy there would outlive the deletion of the scan.
        cachePolicy="memory"
        contentFit="contain"
        style={styles.photo}
      />
      {reply && <PhotoDescription {...reply} />}
      {!reply && request.isPending && <Loading label={t`Thinking…`} />}
      {!reply && !request.isPending && (
        <Text color="textSecondary" isCentered>
          {t`The AI describes your photo in words, and your browser searches for them.`}
        </Text>
      )}
      {request.resolveConsent && <AiConsentSheet onResolve={request.resolveConsent} />}
    </Screen>
  );
}

export function WebSearchScreen({ route }: ScreenProps<'WebSearch'>): ReactElement | null {
  const { t } = useLingui();
  const scan = useScan(route.params.scanId);
  return scan && <PhotoSearch title={t`Search web`} scan={scan} />;
}

const styles = StyleSheet.create({ photo: { flexGrow: 4, minHeight: 180, maxHeight: 440 } });
