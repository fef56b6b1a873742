import type { Client } from '@dev/emulator/client';
import { EMULATOR_PROJECT_ID, getEmulatorFunctionUrl, getEmulatorUrl } from '@dev/emulator/settings';

const DOCUMENTS_PATH = `projects/${EMULATOR_PROJECT_ID}/databases/(default)/documents`;
export const DOCUMENTS_URL = `${getEmulatorUrl('firestore')}/v1/${DOCUMENTS_PATH}`;

/** Returns the HTTP status. */
async function postJson(client: Client, url: string, body: unknown): Promise<number> {
  const headers = {
    Authorization: `Bearer ${await client.getIdToken()}`,
    'Content-Type': 'application/json',
  };
  return (await fetch(url, { method: 'POST', headers, body: JSON.stringify(body) })).status;
}

/** Creates a well-formed sheet through Firestore's REST API and returns the HTTP status. */
export function postSheetDocument(client: Client, gameId: string): Promise<number> {
  const fields = {
    photoKeys: { arrayValue: { values: [{ stringValue: 'photo' }] } },
    lineup: { arrayValue: {} },
    goalieLines: { arrayValue: {} },
    decidedIn: { stringValue: 'reg' },
    shootoutWinnerTeamId: { nullValue: null },
    isGoallessConfirmed: { booleanValue: false },
    submittedBy: { stringValue: client.userId },
  };
  const write = {
    update: { name: `${DOCUMENTS_PATH}/games/${gameId}/sheets/${client.userId}`, fields },
    updateTransforms: [{ fieldPath: 'submittedAt', setToServerValue: 'REQUEST_TIME' }],
  };
  return postJson(client, `${DOCUMENTS_URL}:commit`, { writes: [write] });
}

/** Calls a callable without the client SDK and returns the HTTP status. */
export function postCallable(client: Client, functionName: string, data: unknown): Promise<number> {
  return postJson(client, getEmulatorFunctionUrl(functionName), { data });
}
