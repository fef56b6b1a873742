import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  DiscardGuard,
  FormContent,
  QueryView,
  Screen,
  Skeleton,
  SkeletonBlock,
  SubmitFooter,
} from '@/components/ui';
import { showSuccessToast } from '@/lib/toast';
import type { Measurements } from '@domain/account/types';

import { ProfileFields } from '../components/profile-fields';
import { useOwnMeasurements, useSaveProfile } from '../hooks/profile-hooks';
import { useProfileForm } from '../profile-form';
import { useSession } from '../session';

const FORM_SKELETON = (
  <Skeleton className="gap-8 p-gutter">
    <SkeletonBlock className="h-32 rounded-card" />
    <SkeletonBlock className="h-control rounded-control" />
    <SkeletonBlock className="h-9 w-2/3 rounded-full" />
    <SkeletonBlock className="h-9 w-2/5 rounded-full" />
    <SkeletonBlock className="h-control rounded-control" />
  </Skeleton>
);

function EditProfileForm({ measurements }: { measurements: Measurements }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { userId, profile } = useSession();
  const saveProfile = useSaveProfile();
  const form = useProfileForm({ ...profile, ...measurements });
  const submitForm = form.handleSubmit((values) => saveProfile.mutate(values, { onSuccess: handleSuccess }));

  function handleSuccess(): void {
    showSuccessToast(t('account.profile.saved'));
    navigation.goBack();
  }

  return (
    <FormContent
      footer={<SubmitFooter label={t('common.save')} mutation={saveProfile} onSubmit={submitForm} />}
    >
      <ProfileFields userId={userId} control={form.control} />
      <DiscardGuard hasUnsavedChanges={form.formState.isDirty && !saveProfile.isSuccess} />
    </FormContent>
  );
}

export function EditProfileScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('account.profile.edit')}>
      <QueryView query={useOwnMeasurements()} skeleton={FORM_SKELETON}>
        {(measurements) => <EditProfileForm measurements={measurements} />}
      </QueryView>
    </Screen>
  );
}
