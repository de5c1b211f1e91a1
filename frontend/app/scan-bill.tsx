import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { ClaimForm, type ClaimOutcome } from '@/components/claim/ClaimForm';
import { ClaimRefusal } from '@/components/claim/ClaimRefusal';
import { ClaimSuccess } from '@/components/claim/ClaimSuccess';
import { Screen } from '@/components/Screen';
import { isSignedIn } from '@/store/session';
import { rememberClaimLink } from '@/store/sign-in';
import type { ScreenProps } from './navigation/routes';

export function ScanBillScreen(props: ScreenProps<'ScanBill'>): ReactElement {
  // Another receipt's link starts afresh.
  return <ClaimSteps key={props.route.params?.code} {...props} />;
}

function ClaimSteps({ navigation, route }: ScreenProps<'ScanBill'>): ReactElement {
  const { t } = useTranslation();
  const linkCode = route.params?.code;
  const [outcome, setOutcome] = useState<ClaimOutcome>();
  useEffect(
    () => () => {
      // The session turned out to be over. The member comes back here after signing in.
      if (linkCode && !isSignedIn()) rememberClaimLink(linkCode);
    },
    [linkCode],
  );

  if (!outcome) {
    return (
      <Screen back title={t('common.scanBill')} scroll={false}>
        <ClaimForm linkCode={linkCode} onOutcome={setOutcome} />
      </Screen>
    );
  }

  function scanAnother(): void {
    navigation.setParams({ code: undefined });
    setOutcome(undefined);
  }

  const footer = (
    <>
      <Button label={t('claim.done')} onPress={() => navigation.popTo('Tabs', { screen: 'Home' })} />
      {'refusal' in outcome && (
        <Button kind="plain" compact label={t('claim.scanAnother')} onPress={scanAnother} />
      )}
    </>
  );
  return (
    <Screen back title={t('common.scanBill')} footer={footer}>
      {'result' in outcome ? (
        <ClaimSuccess result={outcome.result} />
      ) : (
        <ClaimRefusal refusal={outcome.refusal} />
      )}
    </Screen>
  );
}
