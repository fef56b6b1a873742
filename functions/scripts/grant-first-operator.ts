import { emailSchema } from '@domain/account/schemas';

import { grantFirstOperator } from '../src/account/operator-role';

const USAGE = `Usage: GOOGLE_CLOUD_PROJECT=PROJECT_ID npm run grant-first-operator -- EMAIL
EMAIL must have signed up in the app. The script uses Application Default Credentials.`;

async function runScript(emailArgument: string | undefined): Promise<void> {
  const email = emailSchema.safeParse(emailArgument).data;
  if (!email || !process.env.GOOGLE_CLOUD_PROJECT) throw new Error(USAGE);
  await grantFirstOperator(email);
  console.log(`${email} is now an operator.`);
}

runScript(process.argv[2]).catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
