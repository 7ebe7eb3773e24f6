import { useLingui } from '@lingui/react/macro';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { LANGUAGE_NAMES, LANGUAGE_TAGS, resolveLanguage } from '../../domain/languages';
import { useServices } from '../../services/services';
import { updateProfile, useProfile } from '../../store/profile';
import { useAppStore } from '../../store/StoreProvider';
import { Card } from '../../ui/Card';
import { Header } from '../../ui/Header';
import { ChoiceRow } from '../../ui/ListRow';
import { SaveErrorNotice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';

/** Code point order keeps the languages of one script together. */
const SORTED_LANGUAGE_TAGS = [...LANGUAGE_TAGS].sort((first, second) =>
  LANGUAGE_NAMES[first].normalize('NFD') < LANGUAGE_NAMES[second].normalize('NFD') ? -1 : 1,
);

export function LanguageScreen(): ReactElement {
  const { t } = useLingui();
  const store = useAppStore();
  const { systemLocale } = useServices();
  const { language } = useProfile();
  const choice = useMutation({
    mutationFn: (tag: string | null) => updateProfile(store, { language: tag }),
  });
  return (
    <Screen header={<Header title={t`Language`} />} footer={choice.isError && <SaveErrorNotice />}>
      <Text
        variant="caption"
        color="textSecondary"
      >{t`Translations were made by an AI model and may contain mistakes.`}</Text>
      <Card isList role="radiogroup" aria-label={t`Language`}>
        <ChoiceRow
          role="radio"
          title={t`System language`}
          subtitle={LANGUAGE_NAMES[resolveLanguage(systemLocale.languageTags)]}
          isChecked={language === null}
          onPress={() => choice.mutate(null)}
        />
        {SORTED_LANGUAGE_TAGS.map((tag) => (
          <ChoiceRow
            key={tag}
            role="radio"
            title={LANGUAGE_NAMES[tag]}
            isChecked={language === tag}
            onPress={() => choice.mutate(tag)}
          />
        ))}
      </Card>
    </Screen>
  );
}
