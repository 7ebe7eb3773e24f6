import { useLingui } from '@lingui/react/macro';
import { Fragment, useState, type ReactElement } from 'react';

import { Card } from '../../ui/Card';
import { Divider } from '../../ui/Divider';
import { Header } from '../../ui/Header';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { CREDIT_GROUPS } from './credits';
import { LinkRow } from './LinkRow';
import packageLicences from './packageLicences.json';

type PackageLicence = (typeof packageLicences)[number];

export function LicencesScreen(): ReactElement {
  const { t } = useLingui();
  const [openLicence, setOpenLicence] = useState<PackageLicence | null>(null);
  return (
    <Screen header={<Header title={t`Licences and credits`} />}>
      <Text color="textSecondary">
        {t`This app is built on open collections and data. The institutions named here do not endorse it.`}
      </Text>
      {CREDIT_GROUPS.map(({ title, credits }) => (
        <Section key={title.id} title={t(title)}>
          <Card isList>
            {credits.map(({ name, licence, url }, index) => (
              <Fragment key={name}>
                {index > 0 && <Divider />}
                <LinkRow title={name} subtitle={licence} url={url} />
              </Fragment>
            ))}
          </Card>
        </Section>
      ))}
      <Section title={t`Open-source software`}>
        <Card isList>
          {packageLicences.map((entry, index) => (
            <Fragment key={entry.name}>
              {index > 0 && <Divider />}
              <ListRow
                title={entry.name}
                subtitle={entry.licence}
                onPress={() => setOpenLicence(entry)}
                testID={`licence-${entry.name}`}
              />
            </Fragment>
          ))}
        </Card>
      </Section>
      {openLicence && (
        <Sheet title={openLicence.name} onClose={() => setOpenLicence(null)}>
          <Text variant="captionStrong">{openLicence.packageNames.join(', ')}</Text>
          <Text variant="caption" color="textSecondary" selectable>
            {openLicence.text}
          </Text>
        </Sheet>
      )}
    </Screen>
  );
}
