import { useState, type ReactElement } from 'react';
import type { ProfileInput } from '@/api/schema';
import { Button } from '@/components/button';
import { ChoiceField } from '@/components/form/choice-field';
import { Sheet } from '@/components/sheet';
import { useSaveProfile } from '@/features/profile/account-queries';
import { VISIBILITY_OPTIONS } from '@/features/profile/visibility-options';
import { showToast } from '@/platform/toast';

export function VisibilitySheet({
  profile,
  onClose,
}: {
  profile: ProfileInput;
  onClose: () => void;
}): ReactElement {
  const [visibility, setVisibility] = useState(profile.visibility);
  const saveProfile = useSaveProfile();

  function finishSaving(): void {
    showToast('Privacy saved');
    onClose();
  }

  return (
    <Sheet
      title="Privacy"
      onClose={onClose}
      footer={
        <Button
          title="Save"
          isLoading={saveProfile.isPending}
          onPress={() =>
            saveProfile.mutate({ ...profile, visibility }, { onSuccess: finishSaving })
          }
        />
      }
    >
      <ChoiceField
        label="Who can see your profile"
        hint="Hall displays, printed sheets and link previews name public players only."
        options={VISIBILITY_OPTIONS}
        value={visibility}
        onChange={setVisibility}
      />
    </Sheet>
  );
}
