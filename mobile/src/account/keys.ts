export const accountKeys = {
  profile: ['profile'],
  signInOptions: ['sign-in', 'options'],
  invitation: (venueId: string) => ['sign-in', 'invitation', venueId],
} as const
