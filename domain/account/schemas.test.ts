import { CONSENT_ITEMS } from './consent';
import { credentialsSchema, profileFieldsSchema, signupSchema } from './schemas';

const SIGNUP = {
  displayName: '김민수',
  email: 'kim@example.com',
  password: '12345678',
  consentItems: CONSENT_ITEMS,
};

const BLANK_PROFILE = {
  displayName: '김민수',
  position: null,
  hand: null,
  jersey: '',
  heightCm: '',
  weightKg: '',
};

describe('credentialsSchema', () => {
  it('trims and lowercases the email but not the password', () => {
    const credentials = credentialsSchema.parse({ email: ' Kim@Example.com ', password: ' Secret ' });

    expect(credentials).toEqual({ email: 'kim@example.com', password: ' Secret ' });
  });
});

describe('signupSchema', () => {
  it.each([
    [7, false],
    [8, true],
    [128, true],
    [129, false],
  ])('with a password of %i characters has success %s', (length, isAccepted) => {
    expect(signupSchema.safeParse({ ...SIGNUP, password: 'a'.repeat(length) }).success).toBe(isAccepted);
  });

  it.each(CONSENT_ITEMS)('refuses a signup without the consent item %s', (missingItem) => {
    const consentItems = CONSENT_ITEMS.filter((item) => item !== missingItem);

    const { error } = signupSchema.safeParse({ ...SIGNUP, consentItems });

    expect(error?.issues).toMatchObject([{ path: ['consentItems'], message: 'consent_required' }]);
  });

  it('counts a decomposed Hangul name in syllables', () => {
    const displayName = '김'.repeat(30);

    const signup = signupSchema.parse({ ...SIGNUP, displayName: displayName.normalize('NFD') });

    expect(signup.displayName).toBe(displayName);
  });

  it('refuses a name of only spaces', () => {
    expect(signupSchema.safeParse({ ...SIGNUP, displayName: '   ' }).success).toBe(false);
  });
});

describe('profileFieldsSchema', () => {
  it('parses blank numbers as null', () => {
    expect(profileFieldsSchema.parse(BLANK_PROFILE)).toMatchObject({
      jersey: null,
      heightCm: null,
      weightKg: null,
    });
  });

  it('keeps jersey 0', () => {
    expect(profileFieldsSchema.parse({ ...BLANK_PROFILE, jersey: '0' }).jersey).toBe(0);
  });

  it.each([
    ['jersey', '100'],
    ['heightCm', '99'],
    ['heightCm', '231'],
    ['weightKg', '29'],
    ['weightKg', '201'],
    ['weightKg', '72.5'],
  ])('refuses %s %s', (fieldName, text) => {
    const { error } = profileFieldsSchema.safeParse({ ...BLANK_PROFILE, [fieldName]: text });

    expect(error?.issues).toMatchObject([{ path: [fieldName] }]);
  });
});
