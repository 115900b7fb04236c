import { act, screen } from '@testing-library/react-native';

import type { Role } from '../../api/generated/types.gen';
import type { PermissionName } from '../../device/permissions';
import type { AuthService } from '../../services/auth/createAuthService';
import { buildProfile, COMPANY } from '../../test-support/builders';
import { createTestPhone } from '../../test-support/createTestPhone';
import {
  advanceTime,
  pressControl,
  renderApp,
} from '../../test-support/renderApp';

const TITLE = 'Get ready to punch';

async function signIn(auth: AuthService) {
  await act(() =>
    auth.signIn({ companyCode: 'ACME', username: 'a.rao', password: 'secret' }),
  );
  await advanceTime();
}

async function signInWithout(
  names: PermissionName[],
  role: Partial<Role> = {},
) {
  const profile = buildProfile({ role });
  const phone = await createTestPhone({ profile, isSignedIn: false });
  const { permissions } = phone.device;
  const onPrompt = jest.fn();
  names.forEach(name => permissions.setStatus(name, 'requestable'));
  permissions.onPrompt(onPrompt);
  phone.apiAdapter.setResponse('POST /auth/resolve', { data: COMPANY });
  phone.apiAdapter.setResponse('POST /auth/login', {
    data: { token: 'token-1', refreshToken: 'refresh-1', user: profile.user },
  });
  const { auth } = await renderApp(phone);
  await signIn(auth);
  return { auth, permissions, onPrompt };
}

it('explains only the missing permissions, before any prompt', async () => {
  const { onPrompt } = await signInWithout(['notifications']);

  expect(screen.getByText(/^Remind you to punch/)).toBeOnTheScreen();
  expect(screen.queryByText('Precise location')).toBeNull();
  expect(onPrompt).not.toHaveBeenCalled();
});

it.each<[Partial<Role>, number]>([
  [{ punchMethod: 'gps' }, 0],
  [{ punchMethod: 'selfie' }, 1],
  [{ isSupervisor: true }, 1],
])(
  'asks for the camera only if the role uses it: %j',
  async (role, expectedCount) => {
    await signInWithout(['camera'], role);

    expect(screen.queryAllByText(TITLE)).toHaveLength(expectedCount);
  },
);

it('prompts for each permission and goes Home, also after a refusal', async () => {
  const { permissions, onPrompt } = await signInWithout([
    'location',
    'notifications',
  ]);
  permissions.setPromptResult('location', 'blocked');

  await pressControl('Continue');

  expect(onPrompt).toHaveBeenCalledTimes(2);
  expect(screen.getByRole('button', { name: 'Punch in' })).toBeOnTheScreen();
});

it('does not return after it was skipped', async () => {
  const { auth, onPrompt } = await signInWithout(['location']);
  await pressControl('Not now');
  await act(auth.signOut);

  await signIn(auth);

  expect(screen.queryByText(TITLE)).toBeNull();
  expect(onPrompt).not.toHaveBeenCalled();
});
