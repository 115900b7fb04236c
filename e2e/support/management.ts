import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { PYTHON_PATH, SERVER_DIRECTORY } from '../../dev/scripts/paths';
import { SERVER_ENVIRONMENT } from './environment';

/** Runs `manage.py` against the tests' database and returns its standard output. */
export async function runManagementCommand(
  commandArguments: string[],
  environment: Record<string, string> = {},
): Promise<string> {
  const { stdout } = await promisify(execFile)(
    PYTHON_PATH,
    ['manage.py', ...commandArguments],
    {
      cwd: SERVER_DIRECTORY,
      env: { ...process.env, ...SERVER_ENVIRONMENT, ...environment },
    },
  );
  return stdout;
}
