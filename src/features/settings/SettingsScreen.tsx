import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import Languages from 'lucide-react-native/icons/languages';
import Lock from 'lucide-react-native/icons/lock';
import Mail from 'lucide-react-native/icons/mail';
import Scale from 'lucide-react-native/icons/scale';
import { useState, type ReactElement, type ReactNode } from 'react';

import { COLLECTOR_TYPE_DETAILS } from '../../components/collectorTypeDetails';
import { LANGUAGE_NAMES, resolveLanguage } from '../../domain/languages';
import { useServices } from '../../services/services';
import { useProfile } from '../../store/profile';
import { Card } from '../../ui/Card';
import { Divider } from '../../ui/Divider';
import { Header } from '../../ui/Header';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { CollectorTypeSheet } from './CollectorTypeSheet';
import { DataSection } from './DataSection';
import { LinkRow } from './LinkRow';
import { PrivacySection } from './PrivacySection';

interface SettingsScreenProps {
  subscriptionRow: ReactNode;
  dataPackRow: ReactNode;
}

export function SettingsScreen({
  subscriptionRow,
  dataPackRow,
}: SettingsScreenProps): ReactElement {
  const { t } = useLingui();
  const navigation = useNavigation();
  const { appVersion, supportEmail, termsUrl, privacyUrl } = useServices().config;
  const { collectorType, language } = useProfile();
  const [isTypeSheetOpen, setIsTypeSheetOpen] = useState(false);
  const typeDetails = COLLECTOR_TYPE_DETAILS[collectorType];

  return (
    <Screen header={<Header title={t`Settings`} />}>
      <Card isList>{subscriptionRow}</Card>
      <Card isList>
        <ListRow
          glyph={typeDetails.glyph}
          title={t`Collector type`}
          subtitle={t(typeDetails.name)}
          onPress={() => setIsTypeSheetOpen(true)}
          testID="settings-collector-type"
        />
        <Divider />
        <ListRow
          glyph={Languages}
          title={t`Language`}
          subtitle={language ? LANGUAGE_NAMES[resolveLanguage([language])] : t`System language`}
          onPress={() => navigation.navigate('Language')}
          testID="settings-language"
        />
        <Divider />
        {dataPackRow}
      </Card>
      <DataSection />
      <PrivacySection />
      <Section title={t({ message: 'About', comment: 'Settings section about the app' })}>
        <Card isList>
          <LinkRow glyph={Mail} title={t`Contact support`} url={`mailto:${supportEmail}`} />
          <Divider />
          <LinkRow
            glyph={FileText}
            title={t({ message: 'Terms', comment: 'Link to the terms of use' })}
            url={termsUrl}
          />
          <Divider />
          <LinkRow glyph={Lock} title={t`Privacy policy`} url={privacyUrl} />
          <Divider />
          <ListRow
            glyph={Scale}
            title={t`Licences and credits`}
            onPress={() => navigation.navigate('Licences')}
            testID="settings-licences"
          />
        </Card>
      </Section>
      <Text variant="caption" color="textSecondary" isCentered testID="settings-version">
        {t`Version ${appVersion}`}
      </Text>
      {isTypeSheetOpen && <CollectorTypeSheet onClose={() => setIsTypeSheetOpen(false)} />}
    </Screen>
  );
}
