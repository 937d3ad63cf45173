import type {
  CodeRequest,
  operations,
  PullResponse,
  PushRequest,
  PushResponse,
  VerifyRequest,
  VerifyResponse,
} from './generated/schema';
import {
  emptyResponseSchema,
  pullResponseSchema,
  pushResponseSchema,
  verifyResponseSchema,
} from './responseSchemas';
import { sendRequest, type Connection } from './sendRequest';

type PullQuery = NonNullable<operations['pullChanges']['parameters']['query']>;

/** The JSON operations of the OpenAPI file. Each rejects with an ApiError. */
export interface ApiClient {
  requestSignInCode: (body: CodeRequest) => Promise<unknown>;
  verifySignInCode: (body: VerifyRequest) => Promise<VerifyResponse>;
  signOut: () => Promise<unknown>;
  deleteAccount: () => Promise<unknown>;
  pushMutations: (body: PushRequest) => Promise<PushResponse>;
  pullChanges: (query: PullQuery) => Promise<PullResponse>;
}

export function createApiClient(connection: Connection): ApiClient {
  return {
    requestSignInCode: (data) =>
      sendRequest(
        connection,
        { method: 'POST', url: '/auth/email/request', data },
        emptyResponseSchema,
      ),
    verifySignInCode: (data) =>
      sendRequest(
        connection,
        { method: 'POST', url: '/auth/email/verify', data },
        verifyResponseSchema,
      ),
    signOut: () =>
      sendRequest(connection, { method: 'POST', url: '/auth/sign-out' }, emptyResponseSchema),
    deleteAccount: () =>
      sendRequest(connection, { method: 'DELETE', url: '/account' }, emptyResponseSchema),
    pushMutations: (data) =>
      sendRequest(connection, { method: 'POST', url: '/sync/push', data }, pushResponseSchema),
    pullChanges: (params) =>
      sendRequest(connection, { method: 'GET', url: '/sync/pull', params }, pullResponseSchema),
  };
}
