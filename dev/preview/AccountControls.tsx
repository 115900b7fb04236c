import { useActionState, startTransition } from 'react';
import type { ReactElement } from 'react';

import type { DemoData } from './demoData';
import type { Credentials } from './previewApi';

interface AccountControlsProps {
  demo: DemoData;
  onSignIn: (credentials: Credentials) => Promise<void> | undefined;
}

export function AccountControls({
  demo,
  onSignIn,
}: AccountControlsProps): ReactElement {
  const [errorMessage, signIn, isPending] = useActionState(
    async (_previousMessage: string | null, credentials: Credentials) => {
      try {
        await onSignIn(credentials);
        return null;
      } catch {
        return `Could not sign in as ${credentials.username}. Check that the phone is online, the server is running and the password is unchanged.`;
      }
    },
    null,
  );

  return (
    <section>
      <h2>Sign in as</h2>
      {demo.logins.map(({ username, description }) => {
        const user = demo.users.find(
          candidate => candidate.username === username,
        );
        const credentials = {
          companyCode: demo.company.code,
          username,
          password: user?.password ?? '',
        };
        return (
          <button
            key={username}
            className="account"
            disabled={isPending}
            onClick={() => startTransition(() => signIn(credentials))}
          >
            <strong>{user?.displayName}</strong>
            {description}
          </button>
        );
      })}
      {errorMessage && <p role="alert">{errorMessage}</p>}
    </section>
  );
}
