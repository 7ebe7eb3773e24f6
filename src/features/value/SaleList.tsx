import { useLingui } from '@lingui/react/macro';
import { useMutation } from '@tanstack/react-query';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Gavel from 'lucide-react-native/icons/gavel';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { AuctionSale } from '../../domain/catalogue';
import { useServices } from '../../services/services';
import { Card } from '../../ui/Card';
import { Divider } from '../../ui/Divider';
import { Icon } from '../../ui/Icon';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { formatAmount, formatSaleDate } from './saleFormat';

const WEB_URL_PATTERN = /^https?:\/\//i;

interface SaleRowProps {
  sale: AuctionSale;
  onOpenSource: (url: string) => void;
}

function SaleRow({ sale, onOpenSource }: SaleRowProps): ReactElement {
  const { t, i18n } = useLingui();
  const locales = i18n.locales ?? i18n.locale;
  const { sourceName, sourceUrl } = sale;
  const amount = formatAmount(sale.amount, sale.currency, locales);
  const date = formatSaleDate(sale.saleDate, locales);
  const source = t`Source: ${sourceName}`;
  const texts = (
    <View style={styles.texts}>
      <View style={styles.figures}>
        <Text variant="heading">{amount}</Text>
        <Text color="textSecondary">{date}</Text>
      </View>
      <Text variant="caption" color="textSecondary">
        {source}
      </Text>
    </View>
  );

  if (!sourceUrl || !WEB_URL_PATTERN.test(sourceUrl))
    return <View style={styles.row}>{texts}</View>;
  return (
    <Touchable
      role="link"
      label={[amount, date, source].join(', ')}
      onPress={() => onOpenSource(sourceUrl)}
      style={styles.row}
    >
      {texts}
      <Icon glyph={ExternalLink} color="textSecondary" size={18} />
    </Touchable>
  );
}

export function SaleList({ sales }: { sales: readonly AuctionSale[] }): ReactElement {
  const { t } = useLingui();
  const { links } = useServices();
  const sourceLink = useMutation({ mutationFn: (url: string) => links.openUrl(url) });

  if (sales.length === 0) {
    return (
      <Notice
        glyph={Gavel}
        title={t`No recorded sale`}
        message={t`Our sources list no auction for this work, as for most works in museums.`}
      />
    );
  }
  return (
    <>
      <Card isList>
        {sales.map((sale, index) => (
          <Fragment key={index}>
            {index > 0 && <Divider />}
            <SaleRow sale={sale} onOpenSource={sourceLink.mutate} />
          </Fragment>
        ))}
      </Card>
      <Text variant="caption" color="textSecondary">
        {t`Prices are in the money of their day.`}
      </Text>
      {sourceLink.isError && <Notice tone="danger" title={t`Couldn't open the link`} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg },
  texts: { flex: 1, gap: spacing.xs },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.md,
  },
});
