import { useLingui } from '@lingui/react/macro';
import { useMutation } from '@tanstack/react-query';
import { Fragment, type ReactElement } from 'react';

import { COLLECTOR_TYPE_DETAILS } from '../../components/collectorTypeDetails';
import { COLLECTOR_TYPES } from '../../domain/collectorType';
import type { CollectorType } from '../../domain/types';
import { updateProfile, useProfile } from '../../store/profile';
import { useAppStore } from '../../store/StoreProvider';
import { Card } from '../../ui/Card';
import { Divider } from '../../ui/Divider';
import { ChoiceRow } from '../../ui/ListRow';
import { SaveErrorNotice } from '../../ui/Notice';
import { Sheet } from '../../ui/Sheet';

export function CollectorTypeSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useLingui();
  const store = useAppStore();
  const profile = useProfile();
  const choice = useMutation({
    mutationFn: (collectorType: CollectorType) => updateProfile(store, { collectorType }),
    onSuccess: onClose,
  });
  return (
    <Sheet title={t`Collector type`} onClose={onClose}>
      {choice.isError && <SaveErrorNotice />}
      <Card isList role="radiogroup" aria-label={t`Collector type`}>
        {COLLECTOR_TYPES.map((type, index) => {
          const { glyph, name, effect } = COLLECTOR_TYPE_DETAILS[type];
          return (
            <Fragment key={type}>
              {index > 0 && <Divider />}
              <ChoiceRow
                role="radio"
                glyph={glyph}
                title={t(name)}
                subtitle={t(effect)}
                isChecked={type === profile.collectorType}
                onPress={() => choice.mutate(type)}
              />
            </Fragment>
          );
        })}
      </Card>
    </Sheet>
  );
}
