import { useLingui } from '@lingui/react/macro';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';

import { AiConsentSheet } from '../../components/AiConsentSheet';
import { AiRequestNotice } from '../../components/AiRequestNotice';
import { GateCaption } from '../../components/GateCaption';
import { RecordUnavailableScreen } from '../../components/RecordUnavailableScreen';
import type { ArtRecord, AuctionSale } from '../../domain/catalogue';
import { useAiRequest } from '../../hooks/useAiRequest';
import { useRecord, useSales } from '../../hooks/useCatalogue';
import type { ScreenProps } from '../../navigation/routes';
import { buildSales, buildWorkMetadata } from '../../services/aiInputs';
import { useServices } from '../../services/services';
import { saveEstimate, useEstimate } from '../../store/aiAnswers';
import { useAppStore } from '../../store/StoreProvider';
import { Button } from '../../ui/Button';
import { Header } from '../../ui/Header';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { EstimateCard } from './EstimateCard';
import { SaleList } from './SaleList';
import { WorkBanner } from './WorkBanner';

interface WorkValueProps {
  title: string;
  record: ArtRecord;
  sales: readonly AuctionSale[];
}

function WorkValue({ title, record, sales }: WorkValueProps): ReactElement {
  const { t, i18n } = useLingui();
  const { ai } = useServices();
  const store = useAppStore();
  const estimate = useEstimate(record.id);
  const request = useAiRequest({
    action: 'estimate',
    subjectId: record.id,
    async sendRequest() {
      const reply = await ai.estimate({
        language: i18n.locale,
        work: buildWorkMetadata(record),
        sales: buildSales(sales),
      });
      await saveEstimate(store, record.id, reply);
      return true;
    },
  });

  // The button is not in the footer, so the card is in view whenever the button is pressed.
  return (
    <Screen header={<Header title={title} />}>
      <WorkBanner record={record} />
      <Section title={t`Auction sales`}>
        <SaleList sales={sales} />
      </Section>
      <Section title={t`AI estimate`}>
        <EstimateCard record={record} estimate={estimate} isPending={request.isPending} />
        <AiRequestNotice request={request} />
        <Button
          label={t`Get AI estimate`}
          glyph={Sparkles}
          variant={estimate ? 'secondary' : 'primary'}
          isDisabled={request.isPending || !request.isConnected}
          onPress={() => request.start()}
        />
        <GateCaption status={request.gateStatus} />
      </Section>
      {request.resolveConsent && <AiConsentSheet onResolve={request.resolveConsent} />}
    </Screen>
  );
}

export function ValueScreen({ route }: ScreenProps<'Value'>): ReactElement {
  const { t } = useLingui();
  const record = useRecord(route.params.recordId);
  const sales = useSales(route.params.recordId);
  const title = t`Value`;
  if (!record.data) return <RecordUnavailableScreen title={title} query={record} />;
  if (!sales.data) return <RecordUnavailableScreen title={title} query={sales} />;
  return <WorkValue title={title} record={record.data} sales={sales.data} />;
}
