import {
  MAX_DISPLAY_NAME_LENGTH,
  MIN_DISPLAY_NAME_LENGTH,
} from '@moonwake/contracts/limits';
import {
  displayNameSchema,
  type UpdateUserRequest,
} from '@moonwake/contracts/user';
import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';

import {updateUser} from '@/services/userApi';
import {getDeviceCountry} from '@/utils/deviceLocale';

import {useAccount, useUser} from '../useAccount';

export type ProfileForm = {
  displayName: string;
  displayNameError?: string;
  country: string | null;
  countryError?: string;
  requestError: Error | null;
  isSubmitting: boolean;
  setDisplayName: (displayName: string) => void;
  setCountry: (country: string) => void;
  submitProfile: () => void;
};

export function useProfileForm(onSaved?: () => void): ProfileForm {
  const {client, setUser} = useAccount();
  const user = useUser();
  const [displayName, setDisplayName] = useState(user.displayName ?? '');
  const [country, setCountry] = useState(
    () => user.country ?? getDeviceCountry(),
  );
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const update = useMutation({
    mutationFn: (request: UpdateUserRequest) => updateUser(client, request),
    onSuccess: setUser,
  });
  const validName = displayNameSchema.safeParse(displayName).data;

  return {
    displayName,
    displayNameError:
      hasSubmitted && !validName
        ? `Use ${MIN_DISPLAY_NAME_LENGTH} to ${MAX_DISPLAY_NAME_LENGTH} characters.`
        : undefined,
    country,
    countryError: hasSubmitted && !country ? 'Choose your country.' : undefined,
    requestError: update.error,
    isSubmitting: update.isPending,
    setDisplayName,
    setCountry,
    submitProfile() {
      setHasSubmitted(true);
      if (validName && country) {
        update.mutate({displayName: validName, country}, {onSuccess: onSaved});
      }
    },
  };
}
