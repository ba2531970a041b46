import { zodResolver } from '@hookform/resolvers/zod';
import { PLAYER_LEVELS } from '@shuttle-adda/domain';
import type { ReactElement } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import type { Account } from '@/api/schema';
import { Button } from '@/components/button';
import { FormChoiceField } from '@/components/form/choice-field';
import { createSubmitHandler } from '@/components/form/submit-handler';
import { FormTextField, IDENTIFIER_INPUT } from '@/components/form/text-field';
import { useLeaveGuard } from '@/components/form/use-leave-guard';
import { createOptions } from '@/components/option';
import { Screen } from '@/components/screen';
import type { ScreenHeaderProps } from '@/components/screen-header';
import { CityField } from '@/features/cities/city-field';
import { showToast } from '@/platform/toast';
import { useSaveProfile } from './account-queries';
import { PhotoEditor } from './photo-editor';
import {
  getProfileFormValues,
  profileFormSchema,
  type ProfileFormValues,
} from './profile-form-schema';
import { VISIBILITY_OPTIONS } from './visibility-options';

const LEVEL_OPTIONS = createOptions(PLAYER_LEVELS);

interface ProfileFormProps {
  header: ScreenHeaderProps;
  account: Account;
  onSaved: () => void;
}

export function ProfileForm({ header, account, onSaved }: ProfileFormProps): ReactElement {
  const saveProfile = useSaveProfile();
  const form = useForm<ProfileFormValues>({
    resolver: zodResolver(profileFormSchema),
    defaultValues: getProfileFormValues(account),
  });
  const { control } = form;
  const allowLeaving = useLeaveGuard(form.formState.isDirty);
  const name = useWatch({ control, name: 'name' });

  const submit = createSubmitHandler(form, async ({ city, ...values }) => {
    await saveProfile.mutateAsync({ ...values, ...city });
    showToast('Profile saved');
    allowLeaving();
    onSaved();
  });

  return (
    <Screen
      {...header}
      width="form"
      footer={<Button title="Save profile" isLoading={saveProfile.isPending} onPress={submit} />}
    >
      <PhotoEditor name={name} photoUrl={account.photoUrl} />
      <FormTextField
        control={control}
        name="name"
        label="Name"
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('username')}
      />
      <FormTextField
        {...IDENTIFIER_INPUT}
        control={control}
        name="username"
        label="Username"
        hint="Partners and organisers add you by this."
        autoComplete="username"
        returnKeyType="done"
      />
      <Controller
        control={control}
        name="city"
        render={({ field, fieldState }) => (
          <CityField
            value={field.value ?? null}
            error={fieldState.error?.message}
            onChange={({ city, state }) => field.onChange({ city, state })}
          />
        )}
      />
      <FormChoiceField
        control={control}
        name="level"
        label="Level"
        hint="Lowest first. Open and Elite are for regular tournament players."
        options={LEVEL_OPTIONS}
      />
      <FormChoiceField
        control={control}
        name="visibility"
        label="Who can see your profile"
        options={VISIBILITY_OPTIONS}
      />
    </Screen>
  );
}
