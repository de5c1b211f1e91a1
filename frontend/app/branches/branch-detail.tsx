import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BranchFacts } from '@/components/branches/BranchFacts';
import { FoodMenu } from '@/components/branches/FoodMenu';
import { PriceTable } from '@/components/branches/PriceTable';
import { Button } from '@/components/Button';
import { ButtonPair } from '@/components/ButtonPair';
import { Screen } from '@/components/Screen';
import { QueryView } from '@/components/States';
import { useIsOffline } from '@/store/connection';
import { showToast } from '@/store/toast';
import { useBranch } from '@/utils/branches/use-branch';
import { setFavourite, useFavouriteIds } from '@/utils/branches/use-favourites';
import { failureText } from '@/utils/failure-text';
import { useAction } from '@/utils/use-action';
import type { ScreenProps } from '../navigation/routes';

export function BranchDetailScreen({ navigation, route }: ScreenProps<'BranchDetail'>): ReactElement {
  const { t } = useTranslation();
  const { branchId } = route.params;
  const { branch, detail } = useBranch(branchId);
  const isOffline = useIsOffline();
  const isFavourite = useFavouriteIds().includes(branchId);
  const toggleFavourite = useAction(() =>
    setFavourite(branchId, !isFavourite).catch((error: unknown) => showToast(failureText(error), 'error')),
  );

  const actions = (
    <ButtonPair>
      <Button
        kind="secondary"
        icon={isFavourite ? 'heart' : 'heart-outline'}
        label={t('branches.favourite')}
        accessibilityLabel={t(isFavourite ? 'branches.removeFavourite' : 'branches.addFavourite')}
        busy={toggleFavourite.isBusy}
        disabled={isOffline}
        onPress={toggleFavourite.run}
      />
      <Button
        label={t('branches.book')}
        disabled={isOffline}
        onPress={() => navigation.push('Booking', { branchId })}
      />
    </ButtonPair>
  );

  return (
    <Screen back title={t('branches.detail')} onRefresh={detail.refresh} footer={branch && actions}>
      {branch && <BranchFacts branch={branch} maxPartySize={detail.data?.maxPartySize} />}
      <QueryView query={detail}>
        {(loaded) => (
          <>
            <PriceTable branch={loaded} />
            <FoodMenu menu={loaded.menu} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
