import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { CardFace } from '@/components/card/CardFace';
import { PaymentNotice } from '@/components/card/PaymentNotice';
import { RotatingCode } from '@/components/card/RotatingCode';
import { Notice } from '@/components/Notice';
import { ScanBillButton } from '@/components/ScanBillButton';
import { Screen } from '@/components/Screen';
import { QueryView, StaleNotice } from '@/components/States';
import { Text } from '@/components/Text';
import { useIsOffline } from '@/store/connection';
import { spacing } from '@/styles/theme';
import { useLayoutWidth } from '@/styles/use-layout-width';
import { cardStanding } from '@/utils/card-standing';
import { useInFront } from '@/utils/use-in-front';
import { useLiveCard } from '@/utils/use-live-card';
import { useQuery } from '@/utils/use-query';
import { useScannableScreen } from '@/utils/use-scannable-screen';

/** Pinned, a notice is seen without scrolling. On a shorter screen, or in large text, it would cover the code. */
const PINNING_HEIGHT = 720;

export function MemberCardScreen(): ReactElement {
  const { t } = useTranslation();
  const member = useQuery('GET /me');
  const { token, now, payment, dismissPayment } = useLiveCard();
  const isStuck = useIsOffline() || Boolean(token.error);
  const standing = token.data ? cardStanding(token.data, now) : 'noCode';
  const isPinned = useWindowDimensions().height / useLayoutWidth().textScale >= PINNING_HEIGHT;
  useScannableScreen(useInFront());

  const paymentNotice = payment && !isStuck && member.data && (
    <PaymentNotice payment={payment} balance={member.data.pointBalance} onDismiss={dismissPayment} />
  );
  const advice = isStuck && (
    <Notice tone={standing === 'maySpend' ? 'info' : 'brand'} message={t(`card.stuck.${standing}`)} />
  );
  const nextStep = (
    <>
      {paymentNotice || advice}
      <ScanBillButton kind={payment ? 'primary' : 'secondary'} />
    </>
  );

  return (
    <Screen title={t('card.title')} footer={isPinned && nextStep}>
      <View style={styles.stage}>
        {!isPinned && paymentNotice && nextStep}
        <CardFace member={member.data}>
          <QueryView query={token} hideStale>
            {(data) => <RotatingCode token={data} now={now} isStuck={isStuck} />}
          </QueryView>
        </CardFace>
        {!isStuck && !payment && (
          <Text variant="caption" muted centered>
            {t('card.hint')}
          </Text>
        )}
        <StaleNotice queries={[member]} />
        {!isPinned && !paymentNotice && nextStep}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  stage: { flexGrow: 1, justifyContent: 'center', gap: spacing.md },
});
